export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface MailMessage {
  recipients: string[];
  subject: string;
  /** Plain text. Keep it short: Android copies it once per mail app into a 1 MB buffer. */
  body: string;
  attachments: TextFile[];
}

export interface MailService {
  isAvailable(): Promise<boolean>;
  /** Resolves when the user is back in the app. Whether the message was sent is unknown. */
  compose(message: MailMessage): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the user is back in the app. Whether the file was saved is unknown. */
  share(file: TextFile): Promise<void>;
}

export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'canceled' } | { status: 'tooLarge' };

export interface DocumentPicker {
  /** A file of more than `maxSizeBytes` is not read. */
  pick(maxSizeBytes: number): Promise<PickResult>;
}

/** Synchronous, because the process ends directly after a fatal error. */
export interface CrashLogFile {
  /** Returns an empty string if the file does not exist. */
  read(): string;
  write(text: string): void;
  /** Does nothing if the file does not exist. */
  delete(): void;
}

export interface SharingServices {
  mail: MailService;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  crashLogFile: CrashLogFile;
  /** Calls `listener` before the platform handles the error. Returns a function that removes it. */
  subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
}
