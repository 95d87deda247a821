import type { MailMessage, PickResult, TextFile } from '@/lib/services/sharing';

function createFakeMail() {
  const mail = {
    hasAccount: true,
    failsToOpen: false,
    messages: [] as MailMessage[],
    isAvailable: async () => mail.hasAccount,
    async compose(message: MailMessage) {
      if (!mail.hasAccount || mail.failsToOpen) throw new Error('Mail services are not available.');
      mail.messages.push(message);
    },
  };
  return mail;
}

/** Like the platforms, it resolves in the same way whether the user shares or cancels. */
function createFakeShareSheet() {
  const shareSheet = {
    failsToOpen: false,
    files: [] as TextFile[],
    async share(file: TextFile) {
      if (shareSheet.failsToOpen) throw new Error('Failed to share the file.');
      shareSheet.files.push(file);
    },
  };
  return shareSheet;
}

function createFakeDocumentPicker() {
  const picker = {
    /** The contents of the file that the user picks. With null, the user cancels. */
    selection: null as string | Uint8Array | null,
    failsToRead: false,
    async pick(maxSizeBytes: number): Promise<PickResult> {
      if (picker.failsToRead) throw new Error('Failed to read the selected document.');
      if (picker.selection === null) return { status: 'canceled' };
      const bytes = Buffer.from(picker.selection);
      return bytes.length > maxSizeBytes ? { status: 'tooLarge' } : { status: 'picked', bytes };
    },
  };
  return picker;
}

function createFakeCrashLogFile() {
  let contents = '';
  return {
    read: () => contents,
    write: (text: string) => void (contents = text),
    delete: () => void (contents = ''),
  };
}

export function createFakeSharingServices() {
  const errorListeners = new Set<(error: unknown) => void>();
  return {
    mail: createFakeMail(),
    shareSheet: createFakeShareSheet(),
    documentPicker: createFakeDocumentPicker(),
    crashLogFile: createFakeCrashLogFile(),
    subscribeToUncaughtErrors(listener: (error: unknown) => void) {
      errorListeners.add(listener);
      return () => void errorListeners.delete(listener);
    },
    emitUncaughtError: (error: unknown) => errorListeners.forEach((listener) => listener(error)),
  };
}
