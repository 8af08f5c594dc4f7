import type { UploadPart } from '@/services/device/files';

/** The generated types know only `Blob`, while React Native's `FormData` takes either form. */
export function castToBlob(part: UploadPart): Blob {
  return part as Blob;
}

/** A `bodySerializer`; the generated one would turn a `{ uri, name, type }` part into JSON. */
export function serializeMultipart(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, unknown>)) {
    if (value !== undefined && value !== null) {
      formData.append(name, name === 'file' ? (value as Blob) : String(value));
    }
  }
  return formData;
}
