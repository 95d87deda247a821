import { explainRestoreError } from '@/lib/backup/errors';
import { MAX_BACKUP_BYTES } from '@/lib/backup/format';
import { parseBackup, pickBackup } from '@/lib/backup/readBackup';
import { createFakeSharingServices } from '@/test/fakes/sharing';
import { BACKUP_V1_TEXT, editBackup } from '@/test/support/backupFixture';

function getRejection(contents) {
  try {
    parseBackup(Buffer.from(contents));
  } catch (error) {
    return error;
  }
}

function reverseKeys(_key, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
  ['CRLF', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(BACKUP_V1_TEXT), null, '\t')],
  ['another key order', JSON.stringify(JSON.parse(BACKUP_V1_TEXT), reverseKeys)],
  ['escaped characters', BACKUP_V1_TEXT.replace('é', '\\u00e9')],
  ['an unknown key', editBackup((backup) => (backup.jokes[0].rating = 5))],
])('a backup saved again with %s reads the same', (_case, text) => {
  expect(parseBackup(Buffer.from(text))).toEqual(JSON.parse(BACKUP_V1_TEXT));
});

test('a backup that is cut at any byte is reported as cut off', () => {
  const bytes = Buffer.from(editBackup(() => undefined));
  const reasons = Array.from(bytes, (_, length) => getRejection(bytes.subarray(0, length))?.reason);
  expect(new Set(reasons)).toEqual(new Set(['invalidJson']));
});

test.each([
  ['a CSV export', 'notBackup', 'title,status,length,notes\r\n'],
  ['other JSON', 'notBackup', '{"version":1,"jokes":[]}'],
  ['JSON null', 'notBackup', 'null'],
  ['a photo', 'notUtf8', [0xff, 0xd8, 0xff, 0xe0]],
  ['a backup in Latin-1', 'notUtf8', Buffer.from(BACKUP_V1_TEXT.replace(' ☕ 🎤', ''), 'latin1')],
  ['a backup in UTF-16', 'notUtf8', Buffer.from(`\uFEFF${BACKUP_V1_TEXT}`, 'utf16le')],
  ['a newer backup', 'newerVersion', '{"format":"tightset-backup","version":2}'],
])('%s is rejected as %s', (_case, reason, contents) => {
  expect(getRejection(contents).reason).toBe(reason);
});

test.each([
  ['Set list 1 uses a joke that isn’t in the file.', (backup) => backup.jokes.pop()],
  ['Show 1 uses a venue that isn’t in the file.', (backup) => backup.venues.pop()],
  ['Show 1 uses a set list that isn’t in the file.', (backup) => backup.setLists.shift()],
  [
    'Show 1 uses a set list that it marks as deleted.',
    ({ shows }) => (shows[0].isSetListDeleted = true),
  ],
  ['Joke 3 has the id of an earlier one.', ({ jokes }) => jokes.push(jokes[0])],
  ['Show 3 has the id of an earlier one.', ({ shows }) => shows.push(shows[0])],
  [
    'Set list 1 has the same joke twice.',
    ({ setLists, jokes }) => setLists[0].jokeIds.push(jokes[0].id),
  ],
  ['Show 2 has the same joke twice.', ({ shows }) => shows[1].jokeIds.push(shows[1].jokeIds[0])],
  ['Show 2 uses a joke that isn’t in the file.', ({ shows }) => shows[1].deletedJokes.pop()],
  ['Joke 2 has a missing or invalid “title”.', ({ jokes }) => (jokes[1].title = 'a'.repeat(121))],
  ['Joke 1 has a missing or invalid “durationSec”.', ({ jokes }) => (jokes[0].durationSec = '150')],
  ['Joke 1 has a missing or invalid “updatedAt”.', ({ jokes }) => (jokes[0].updatedAt = 'today')],
  ['Show 1 has a missing or invalid “id”.', ({ shows }) => (shows[0].id = '../jokes')],
  ['Venue 1 is invalid.', ({ venues }) => (venues[0] = null)],
  ['Its “shows” is missing or invalid.', (backup) => delete backup.shows],
])('the user is told: %s', (detail, edit) => {
  expect(explainRestoreError(getRejection(editBackup(edit)))).toEqual({
    title: 'This backup is damaged',
    message: `${detail} Use another copy. Nothing was changed.`,
  });
});

test('a file over 50 MB is rejected', async () => {
  const { documentPicker } = createFakeSharingServices();
  documentPicker.selection = new Uint8Array(MAX_BACKUP_BYTES + 1);
  await expect(pickBackup(documentPicker)).rejects.toMatchObject({ reason: 'tooLarge' });
});
