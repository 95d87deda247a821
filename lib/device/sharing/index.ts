import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { PickResult, SharingServices } from '@/lib/services/sharing';

import { deviceCrashLogFile, subscribeToUncaughtErrors } from './crashReports';
import { createOutgoingFileWriter } from './outgoingFiles';

/** Some Android file providers report a .json file as binary data or as text. */
const PICKABLE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

/** Settles as `result` does. Android may never deliver one, so a return to the app counts too. */
async function waitForReturn(result: Promise<unknown>): Promise<void> {
  if (Platform.OS !== 'android') return void (await result);
  await new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve(undefined);
    });
    void result.then(resolve, reject).finally(() => subscription.remove());
  });
}

async function pickDocument(maxSizeBytes: number): Promise<PickResult> {
  const { assets } = await getDocumentAsync({
    type: PICKABLE_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  if (!assets?.[0]) return { status: 'canceled' };

  // The size of the asset can be missing on Android, so the cached copy is measured instead.
  const copy = new File(assets[0].uri);
  try {
    if (copy.size > maxSizeBytes) return { status: 'tooLarge' };
    return { status: 'picked', bytes: await copy.bytes() };
  } finally {
    if (copy.exists) copy.delete();
  }
}

export function createDeviceSharingServices(): SharingServices {
  const writeOutgoingFile = createOutgoingFileWriter();
  return {
    mail: {
      isAvailable: () => isAvailableAsync(),
      async compose({ attachments, ...message }) {
        const uris = attachments.map(writeOutgoingFile);
        await waitForReturn(composeAsync({ ...message, isHtml: false, attachments: uris }));
      },
    },
    shareSheet: {
      async share(file) {
        await waitForReturn(shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType }));
      },
    },
    documentPicker: { pick: pickDocument },
    crashLogFile: deviceCrashLogFile,
    subscribeToUncaughtErrors,
  };
}
