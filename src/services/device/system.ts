export interface SystemServices {
  /** A random version 4 UUID. */
  createId(): string;
  /** Calls `listener` on each move between foreground and background. Returns the unsubscriber. */
  subscribeToAppState(listener: (isForeground: boolean) => void): () => void;
  /** Opens the app's own page, which holds its permissions. */
  openSettings(): Promise<void>;
  /** Opens the page with the phone's location switch, where the platform allows that. */
  openLocationSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  playHaptic(kind: 'success' | 'warning' | 'selection'): void;
}

/** The picker is open while it is mounted, and ends with `onConfirm` or `onCancel`. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
