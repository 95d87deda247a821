import { Directory, File, Paths } from 'expo-file-system';

import type { TextFile } from '@/lib/services/sharing';

/**
 * Returns a function that writes a file to the cache and returns its URI. An Android app reads a
 * shared file at any later time, so no file is overwritten, and the first write of a later launch
 * is what deletes it.
 */
export function createOutgoingFileWriter(): (file: TextFile) => string {
  let fileCount = 0;
  const launchTimeMs = Date.now();

  return ({ name, text }) => {
    const directory = new Directory(Paths.cache, 'outgoing');
    if (fileCount === 0 && directory.exists) directory.delete();
    fileCount += 1;

    const file = new File(directory, `${launchTimeMs}-${fileCount}`, name);
    file.create({ intermediates: true });
    // As bytes, so that no native string conversion can drop a leading byte order mark.
    file.write(new TextEncoder().encode(text));
    return file.uri;
  };
}
