/** A multipart file part: React Native takes the object form, other runtimes a `Blob`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to temporary URIs of JPEGs with a long edge of at most 1,600 px and no metadata;
   * to none when the user cancels; to `denied` when camera permission is refused.
   */
  pickPhotos(source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
  /** Photos of a pick that the system interrupted by killing the app. */
  recoverPendingPhotos(): Promise<string[]>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  uploadPart: UploadPart;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

/** One account's photos, in storage that the system never purges. */
export interface PhotoDirectory {
  /** Takes over the temporary file at `sourceUri`. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  writeFile(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  hasFile(fileName: string): boolean;
  /** Never store the result: the iOS container path changes with each app update. */
  getUri(fileName: string): string;
  getUploadPart(fileName: string): UploadPart;
  listFileNames(): Promise<string[]>;
  deleteFiles(fileNames: readonly string[]): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
}

export interface FileStore {
  openPhotoDirectory(userId: string): Promise<PhotoDirectory>;
  /** Opens the share sheet with a UTF-8 file. */
  shareText(file: SharedFile, text: string): Promise<void>;
  /** Streams `url` to disk and opens the share sheet with it. Rejects unless the status is 2xx. */
  shareDownload(file: SharedFile, url: string, headers: Record<string, string>): Promise<void>;
  /** Removes the copies that sharing left behind. */
  deleteSharedFiles(): Promise<void>;
}
