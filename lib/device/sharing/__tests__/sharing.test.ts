import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { createDeviceSharingServices } from '@/lib/device/sharing';

// expo-file-system runs on the in-memory mock that ships with it.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'jokes.csv', mimeType: 'text/csv', text: '\uFEFFcafé' };
const MESSAGE = { recipients: ['a@example.org'], subject: 'S', body: 'B', attachments: [CSV_FILE] };

let services, appStateListeners;

beforeEach(() => {
  jest.useFakeTimers();
  services = createDeviceSharingServices();
  composeAsync.mockReset().mockResolvedValue({ status: 'sent' });
  shareAsync.mockReset().mockResolvedValue(null);
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const getSharedFile = (callIndex) => new File(shareAsync.mock.calls[callIndex][0]);

describe('mail', () => {
  test('the composer gets plain text and a named UTF-8 file in the cache', async () => {
    await services.mail.compose(MESSAGE);

    const [options] = composeAsync.mock.calls[0];
    const uriPattern = new RegExp(`^${Paths.cache.uri}.*/jokes\\.csv$`);
    expect(options).toEqual({
      ...MESSAGE,
      isHtml: false,
      attachments: [expect.stringMatching(uriPattern)],
    });
    expect([...new File(options.attachments[0]).bytesSync()]).toEqual([
      ...Buffer.from(CSV_FILE.text),
    ]);
  });

  test('a failure of the composer is passed on', async () => {
    composeAsync.mockRejectedValue(new Error('Mail services are not available.'));
    await expect(services.mail.compose(MESSAGE)).rejects.toThrow('not available');
  });

  test('without a result, a return to the app ends the wait on Android only', async () => {
    composeAsync.mockReturnValue(new Promise(() => undefined));
    const onSettled = jest.fn();
    services.mail.compose(MESSAGE).then(onSettled);
    for (const state of ['background', 'active']) {
      appStateListeners.forEach((listener) => listener(state));
    }
    await jest.advanceTimersByTimeAsync(0);

    expect(onSettled).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(appStateListeners.size).toBe(0);
  });
});

describe('share sheet', () => {
  test('a second file of the same name leaves the first readable', async () => {
    await services.shareSheet.share({ ...CSV_FILE, text: 'first' });
    await services.shareSheet.share({ ...CSV_FILE, text: 'second' });
    expect([getSharedFile(0).textSync(), getSharedFile(1).textSync()]).toEqual(['first', 'second']);
  });

  test('the files of an earlier launch are deleted', async () => {
    await services.shareSheet.share(CSV_FILE);
    jest.advanceTimersByTime(1000);
    await createDeviceSharingServices().shareSheet.share(CSV_FILE);
    expect([getSharedFile(0).exists, getSharedFile(1).exists]).toEqual([false, true]);
  });
});

describe('document picker', () => {
  /** The asset has no size, as with some Android providers. */
  function selectDocument(text) {
    const copy = new File(Paths.cache, 'picked.json');
    copy.write(text);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
    return copy;
  }

  test('a file at the size limit is read, and its copy deleted', async () => {
    const copy = selectDocument('1234');
    const { bytes } = await services.documentPicker.pick(4);
    expect(Buffer.from(bytes).toString()).toBe('1234');
    expect(copy.exists).toBe(false);
  });

  test('a larger file is refused, and its copy deleted', async () => {
    const copy = selectDocument('12345');
    expect(await services.documentPicker.pick(4)).toEqual({ status: 'tooLarge' });
    expect(copy.exists).toBe(false);
  });

  test('canceling is no error', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await services.documentPicker.pick(4)).toEqual({ status: 'canceled' });
  });
});

describe('crash reports', () => {
  test('the log file reads back what was written', () => {
    services.crashLogFile.write('TypeError');
    expect(createDeviceSharingServices().crashLogFile.read()).toBe('TypeError');
  });

  test('a missing log file is empty and can be deleted', () => {
    services.crashLogFile.delete();
    services.crashLogFile.delete();
    expect(services.crashLogFile.read()).toBe('');
  });

  test('an uncaught error reaches the listener before the handler that ends the process', () => {
    const calls = [];
    ErrorUtils.setGlobalHandler((_error, isFatal) => calls.push(`platform, fatal: ${isFatal}`));
    const unsubscribe = services.subscribeToUncaughtErrors(() => calls.push('listener'));
    ErrorUtils.reportFatalError(new Error());
    unsubscribe();
    ErrorUtils.reportError(new Error());
    expect(calls).toEqual(['listener', 'platform, fatal: true', 'platform, fatal: false']);
  });
});
