import { File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '@/lib/services/files';

/** Resolves `fileUri` on every use, because an iOS update moves the documents directory. */
export function getDocumentFile(fileUri: string): File {
  return new File(Paths.document, fileUri);
}

export const deviceFiles: FileService = {
  // iOS returns null if it cannot read the volume's attributes, although the type says number.
  getFreeBytes: () => Paths.availableDiskSpace ?? null,

  getSizeBytes(fileUri) {
    const file = getDocumentFile(fileUri);
    return file.exists ? file.size : null;
  },

  async openReader(fileUri) {
    const handle = getDocumentFile(fileUri).open(FileMode.ReadOnly);
    return {
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  createWriter(fileUri) {
    const file = getDocumentFile(fileUri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: () => handle.close(),
    };
  },

  delete(fileUri) {
    const file = getDocumentFile(fileUri);
    if (file.exists) file.delete();
  },
};
