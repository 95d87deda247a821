import { File, Paths } from 'expo-file-system';

import type { CrashLogFile } from '@/lib/services/sharing';

function getLogFile(): File {
  return new File(Paths.document, 'crash-log.txt');
}

export const deviceCrashLogFile: CrashLogFile = {
  read() {
    const file = getLogFile();
    return file.exists ? file.textSync() : '';
  },
  write: (text) => getLogFile().write(text),
  delete() {
    const file = getLogFile();
    if (file.exists) file.delete();
  },
};

export function subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void {
  const platformHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    platformHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(platformHandler);
}
