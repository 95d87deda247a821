import fc from 'fast-check';

import { createBackupFile } from '@/lib/backup/createBackup';
import { parseBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { moveRow } from '@/lib/database/sortOrder';
import { deleteJoke, updateJoke } from '@/lib/jokes/repository';
import { deleteSetList, upsertEntry } from '@/lib/setLists/repository';
import { readShowEntries } from '@/lib/shows/entries';
import { setShowActual } from '@/lib/shows/repository';
import { addJoke, addSetList, addShow, openTestStore } from '@/test/support/factories';

const HOUR_MS = 3_600_000;
const RUN_OPTIONS = { numRuns: 50 };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T18:00:00Z') }));

const pickId = ({ rows }, index) => rows[index % rows.length]?.id;

/** Each edit does nothing if the record that it needs does not exist. */
const EDITS = {
  addJoke: (store, { title, notes, number }) =>
    addJoke(store, title, { notes, durationSec: number }),
  addSetList: (store, { title, number }, { jokeId }) =>
    addSetList(store, title, jokeId ? [jokeId] : [], number || null),
  addShow: (store, { notes, number }, { setListId }) =>
    addShow(store, {
      venue: { name: `Club ${number % 3}`, city: '', region: '' },
      performedAt: new Date(Date.now() + (number - 20) * HOUR_MS).toISOString(),
      setListId: setListId ?? null,
      notes,
    }),
  updateJoke: (store, { title, notes, number }, { jokeId }) =>
    jokeId &&
    store.write((transaction) =>
      updateJoke(transaction, jokeId, { title, notes, status: 'solid', durationSec: number }),
    ),
  upsertEntry: (store, _values, { jokeId, setListId }) =>
    jokeId &&
    setListId &&
    store.write((transaction) => upsertEntry(transaction, setListId, jokeId, 0)),
  setActual: (store, { number }, { showId }) =>
    showId && store.write((transaction) => setShowActual(transaction, showId, number)),
  moveJoke: (store, _values, { jokeId }) =>
    jokeId && store.write((transaction) => moveRow(transaction, 'joke', jokeId, null)),
  moveShow: (store, _values, { showId }) =>
    showId && store.write((transaction) => moveRow(transaction, 'show', showId, null)),
  deleteJoke: (store, _values, { jokeId }) =>
    jokeId && store.write((transaction) => deleteJoke(transaction, jokeId)),
  deleteSetList: (store, _values, { setListId }) =>
    setListId && store.write((transaction) => deleteSetList(transaction, setListId)),
};

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'a"\'\\\n\r\t\u2028%{') }),
  fc.constantFrom('123', '1.0', 'null', '["a"]'),
);
const edits = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS), 'addJoke', 'addSetList', 'addShow', 'upsertEntry'),
    title: text.map((title) => title.trim() || 'Untitled'),
    notes: text,
    number: fc.nat(40),
  }),
  { maxLength: 40, size: 'max' },
);

function applyEdits(store, editList) {
  for (const { name, ...values } of editList) {
    jest.advanceTimersByTime(1000);
    const { jokes, setLists, shows } = store.getState();
    EDITS[name](store, values, {
      jokeId: pickId(jokes, values.number),
      setListId: pickId(setLists, values.number),
      showId: pickId(shows, values.number),
    });
  }
}

function transferBackup(source, target) {
  jest.advanceTimersByTime(1000);
  restoreBackup(target, parseBackup(Buffer.from(createBackupFile(source, Date.now()).text)));
}

/** Everything that the screens read, in display order. */
function readContent(store) {
  const { jokes, setLists, venues, shows } = store.getState();
  return {
    rows: [jokes, setLists, venues, shows].map(({ rows }) =>
      rows.map(({ sortIndex, ...row }) => row),
    ),
    showEntries: shows.rows.map((show) => readShowEntries(store.reader, show.id)),
  };
}

/** Two phones that started from the same data, each of which has been edited since. */
const divergedPhones = fc.tuple(edits, edits, edits, edits);

function createDivergedPhones([sharedEdits, earlyTargetEdits, sourceEdits, lateTargetEdits]) {
  const source = openTestStore().store;
  const { store: target, services } = openTestStore();
  applyEdits(source, sharedEdits);
  transferBackup(source, target);
  applyEdits(target, earlyTargetEdits);
  applyEdits(source, sourceEdits);
  applyEdits(target, lateTargetEdits);
  return { source, target, databaseFile: services.databaseFile };
}

test('backup, then restore into an empty app, gives the same data in the same order', () => {
  fc.assert(
    fc.property(edits, (editList) => {
      const [source, target] = [openTestStore().store, openTestStore().store];
      applyEdits(source, editList);
      transferBackup(source, target);
      expect(readContent(target)).toEqual(readContent(source));
    }),
    RUN_OPTIONS,
  );
});

test('restoring twice changes nothing', () => {
  fc.assert(
    fc.property(divergedPhones, (editLists) => {
      const { source, target, databaseFile } = createDivergedPhones(editLists);
      transferBackup(source, target);
      const tables = databaseFile.dumpTables();
      transferBackup(source, target);
      expect(databaseFile.dumpTables()).toEqual(tables);
    }),
    RUN_OPTIONS,
  );
});

test('a merge keeps every row of both phones, the local order, and distinct sort indexes', () => {
  fc.assert(
    fc.property(divergedPhones, (editLists) => {
      const { source, target } = createDivergedPhones(editLists);
      const localData = target.getState();
      transferBackup(source, target);

      for (const section of ['jokes', 'setLists', 'shows']) {
        const { rows } = target.getState()[section];
        const ids = rows.map((row) => row.id);
        const localIds = localData[section].rows.map((row) => row.id);
        expect(ids.filter((id) => localIds.includes(id))).toEqual(localIds);
        expect(ids).toEqual(expect.arrayContaining([...source.getState()[section].byId.keys()]));
        expect(new Set(rows.map((row) => row.sortIndex)).size).toBe(rows.length);
      }
    }),
    RUN_OPTIONS,
  );
});
