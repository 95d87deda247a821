import { openBrowserStorage, type BrowserStorage } from '@/dev/standIns/browserStorage';
import type { FileService } from '@/lib/services/files';
import type { FakeFiles } from '@/test/fakes/files';

export interface PreviewFiles extends FileService, Pick<FakeFiles, 'setBytes' | 'appendBytes'> {
  readBlob(fileUri: string): Promise<Blob>;
}

/** Stores each file as its writes, keyed by offset. Only the sizes are read at start-up. */
export async function openPreviewFiles(freeBytes: number): Promise<PreviewFiles> {
  const sizeStorage = openBrowserStorage<number>('fileSizes');
  const sizesByUri = new Map(await sizeStorage.readAll());
  const chunkStorageByUri = new Map<string, BrowserStorage<Blob>>();

  function getChunkStorage(fileUri: string): BrowserStorage<Blob> {
    const storage = chunkStorageByUri.get(fileUri) ?? openBrowserStorage(`file-${fileUri}`);
    chunkStorageByUri.set(fileUri, storage);
    return storage;
  }

  function writeChunk(fileUri: string, offset: number, bytes: Uint8Array): void {
    const size = Math.max(sizesByUri.get(fileUri) ?? 0, offset + bytes.length);
    const chunk = new Blob([bytes.slice()]);
    sizesByUri.set(fileUri, size);
    getChunkStorage(fileUri).write((objectStore) => objectStore.put(chunk, offset));
    sizeStorage.write((objectStore) => objectStore.put(size, fileUri));
  }

  const files: PreviewFiles = {
    getFreeBytes: () => freeBytes,
    getSizeBytes: (fileUri) => sizesByUri.get(fileUri) ?? null,
    async readBlob(fileUri) {
      const entries = await getChunkStorage(fileUri).readAll();
      return new Blob(entries.map(([, chunk]) => chunk));
    },
    async openReader(fileUri) {
      const bytes = new Uint8Array(await (await files.readBlob(fileUri)).arrayBuffer());
      return { read: (offset, length) => bytes.slice(offset, offset + length), close() {} };
    },
    createWriter(fileUri) {
      files.setBytes(fileUri, new Uint8Array());
      return { write: (offset, bytes) => writeChunk(fileUri, offset, bytes), close() {} };
    },
    delete(fileUri) {
      sizesByUri.delete(fileUri);
      sizeStorage.write((objectStore) => objectStore.delete(fileUri));
      getChunkStorage(fileUri).write((objectStore) => objectStore.clear());
    },
    setBytes(fileUri, bytes) {
      files.delete(fileUri);
      writeChunk(fileUri, 0, bytes);
    },
    appendBytes: (fileUri, bytes) => writeChunk(fileUri, sizesByUri.get(fileUri) ?? 0, bytes),
  };
  return files;
}
