import type { PickResult, SharingServices } from '@/lib/services/sharing';

import { showPanel } from './panel';

const CRASH_LOG_KEY = 'crashLog';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickDocument(maxSizeBytes: number): Promise<PickResult> {
  const file = await chooseFile();
  if (!file) return { status: 'canceled' };
  if (file.size > maxSizeBytes) return { status: 'tooLarge' };
  return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function createPreviewSharingServices(
  query: URLSearchParams,
): Promise<SharingServices> {
  return {
    mail: {
      isAvailable: async () => query.get('mail') !== 'unavailable',
      compose: ({ recipients, subject, body, attachments }) =>
        showPanel(
          'Mail composer',
          [`To: ${recipients.join(', ')}`, `Subject: ${subject}`, body],
          attachments,
        ),
    },
    shareSheet: { share: (file) => showPanel('Share sheet', [], [file]) },
    documentPicker: { pick: pickDocument },
    crashLogFile: {
      read: () => localStorage.getItem(CRASH_LOG_KEY) ?? '',
      write: (text) => localStorage.setItem(CRASH_LOG_KEY, text),
      delete: () => localStorage.removeItem(CRASH_LOG_KEY),
    },
    subscribeToUncaughtErrors(listener) {
      const handleError = (event: ErrorEvent): void => listener(event.error);
      window.addEventListener('error', handleError);
      return () => window.removeEventListener('error', handleError);
    },
  };
}
