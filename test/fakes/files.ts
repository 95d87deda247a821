import type { FileService } from '@/lib/services/files';

export interface FakeFiles extends FileService {
  /** Writes consume it, and a write that exceeds it throws. Null is unknown and unlimited. */
  freeBytes: number | null;
  listUris(): string[];
  /** Returns a view of the file's contents. Throws if it does not exist. */
  getBytes(fileUri: string): Uint8Array;
  setBytes(fileUri: string, bytes: Uint8Array): void;
  appendBytes(fileUri: string, bytes: Uint8Array): void;
}

interface FakeFile {
  buffer: Uint8Array;
  size: number;
}

/** An in-memory documents directory. */
export function createFakeFiles(): FakeFiles {
  const filesByUri = new Map<string, FakeFile>();

  function getFile(fileUri: string): FakeFile {
    const file = filesByUri.get(fileUri);
    if (!file) throw new Error(`File ${fileUri} does not exist.`);
    return file;
  }

  function writeBytes(file: FakeFile, offset: number, bytes: Uint8Array): void {
    const size = Math.max(file.size, offset + bytes.length);
    if (files.freeBytes !== null) {
      if (size - file.size > files.freeBytes) throw new Error('No space left on device');
      files.freeBytes -= size - file.size;
    }
    if (size > file.buffer.length) {
      const buffer = new Uint8Array(size * 2);
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(bytes, offset);
    file.size = size;
  }

  const files: FakeFiles = {
    freeBytes: 8_000_000_000,
    getFreeBytes: () => files.freeBytes,
    getSizeBytes: (fileUri) => filesByUri.get(fileUri)?.size ?? null,
    async openReader(fileUri) {
      const bytes = files.getBytes(fileUri);
      return { read: (offset, length) => bytes.slice(offset, offset + length), close() {} };
    },
    createWriter(fileUri) {
      files.setBytes(fileUri, new Uint8Array());
      const file = getFile(fileUri);
      return { write: (offset, bytes) => writeBytes(file, offset, bytes), close() {} };
    },
    delete(fileUri) {
      if (files.freeBytes !== null) files.freeBytes += filesByUri.get(fileUri)?.size ?? 0;
      filesByUri.delete(fileUri);
    },
    listUris: () => [...filesByUri.keys()],
    getBytes: (fileUri) => getFile(fileUri).buffer.subarray(0, getFile(fileUri).size),
    setBytes: (fileUri, bytes) =>
      void filesByUri.set(fileUri, { buffer: bytes, size: bytes.length }),
    appendBytes: (fileUri, bytes) => writeBytes(getFile(fileUri), getFile(fileUri).size, bytes),
  };
  return files;
}
