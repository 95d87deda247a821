import type { FileService } from '@/lib/services/files';
import type { DataStore } from '@/lib/store/dataStore';

import { dequeueDiscardedFile, readDiscardedFileUris } from './repository';

/** Deletes the files whose rows were deleted. A file that no row ever named is left alone. */
export function deleteDiscardedFiles(files: FileService, store: DataStore): void {
  for (const fileUri of readDiscardedFileUris(store.reader)) {
    try {
      files.delete(fileUri);
      store.write((transaction) => dequeueDiscardedFile(transaction, fileUri));
    } catch {
      // The file stays queued, and the next launch tries again.
    }
  }
}
