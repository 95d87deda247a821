export interface FileReader {
  /** Returns a new array, which is shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  /** `offset` is at most the file's current size. */
  write(offset: number, bytes: Uint8Array): void;
  close(): void;
}

/** Every `fileUri` is relative to the documents directory. */
export interface FileService {
  /** Null if the platform does not report it. */
  getFreeBytes(): number | null;
  /** Null if the file does not exist. */
  getSizeBytes(fileUri: string): number | null;
  openReader(fileUri: string): Promise<FileReader>;
  /** Creates the file and its directory. An existing file is replaced. */
  createWriter(fileUri: string): FileWriter;
  /** Does nothing if the file does not exist. */
  delete(fileUri: string): void;
}
