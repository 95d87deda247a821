import { createBackup } from '@/lib/backup/createBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { moveRow } from '@/lib/database/sortOrder';
import { deleteJoke, updateJoke } from '@/lib/jokes/repository';
import { replaceEntries } from '@/lib/setLists/repository';
import { readShowEntries } from '@/lib/shows/entries';
import { setShowActual } from '@/lib/shows/repository';
import { BACKUP_V1_TEXT } from '@/test/support/backupFixture';
import { addJoke, addSetList, addShow, openTestStore } from '@/test/support/factories';

let source, target, targetServices;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T18:00:00Z') });
  source = openTestStore().store;
  ({ store: target, services: targetServices } = openTestStore());
});

/** Restores a backup of `source` into `target`. Later edits are newer than anything in it. */
function transferBackup() {
  restoreBackup(target, createBackup(source, Date.now()));
  jest.advanceTimersByTime(1000);
}

function retitleJoke(store, id, title) {
  const joke = store.getState().jokes.byId.get(id);
  store.write((transaction) => updateJoke(transaction, id, { ...joke, title }));
  jest.advanceTimersByTime(1000);
}

const getTitles = () => target.getState().jokes.rows.map((joke) => joke.title);
const getShowIds = () => target.getState().shows.rows.map((show) => show.id);
const getShowTitles = (id) => readShowEntries(target.reader, id).map((entry) => entry.title);
const addShowOnDay = (store, day) =>
  addShow(store, { performedAt: `2026-03-0${day}T20:00:00.000Z` });

describe('the newer updatedAt wins', () => {
  test('when it is in the backup', () => {
    const id = addJoke(source, 'Original');
    transferBackup();
    retitleJoke(target, id, 'Edited here');
    retitleJoke(source, id, 'Edited there');
    transferBackup();
    expect(getTitles()).toEqual(['Edited there']);
  });

  test('when it is on the phone', () => {
    const id = addJoke(source, 'Original');
    transferBackup();
    retitleJoke(source, id, 'Edited there');
    retitleJoke(target, id, 'Edited here');
    transferBackup();
    expect(getTitles()).toEqual(['Edited here']);
  });

  test('for a set list and its entries as a unit', () => {
    const [first, second, third] = ['A', 'B', 'C'].map((title) => addJoke(source, title));
    const id = addSetList(source, 'Tuesday mic', [first, second]);
    transferBackup();
    source.write((transaction) => replaceEntries(transaction, id, [third, first]));
    transferBackup();
    expect(target.getState().setLists.byId.get(id).jokeIds).toEqual([third, first]);
  });
});

describe('order', () => {
  test('unrelated jokes follow the local ones as a block', () => {
    ['Local 1', 'Local 2'].forEach((title) => addJoke(target, title));
    ['Backup 1', 'Backup 2'].forEach((title) => addJoke(source, title));
    transferBackup();
    expect(getTitles()).toEqual(['Local 1', 'Local 2', 'Backup 1', 'Backup 2']);
  });

  test('a deleted joke returns to its position', () => {
    const ids = ['A', 'B', 'C'].map((title) => addJoke(source, title));
    transferBackup();
    target.write((transaction) => deleteJoke(transaction, ids[1]));
    transferBackup();
    expect(getTitles()).toEqual(['A', 'B', 'C']);
  });

  test('an updated joke keeps its local position', () => {
    const [id] = ['A', 'B'].map((title) => addJoke(source, title));
    transferBackup();
    target.write((transaction) => moveRow(transaction, 'joke', id, null));
    retitleJoke(source, id, 'Edited');
    transferBackup();
    expect(getTitles()).toEqual(['B', 'Edited']);
  });

  test('new shows are inserted by date', () => {
    const [day2, day4] = [2, 4].map((day) => addShowOnDay(target, day));
    const [day1, day3, day5] = [1, 3, 5].map((day) => addShowOnDay(source, day));
    transferBackup();
    expect(getShowIds()).toEqual([day5, day4, day3, day2, day1]);
  });

  test('a re-dated show is inserted by date', () => {
    const [day1, day2] = [1, 2].map((day) => addShowOnDay(source, day));
    transferBackup();
    source.write(({ run, now }) =>
      run('UPDATE show SET performedAt = ?1, updatedAt = ?1 WHERE id = ?2', [now, day1]),
    );
    transferBackup();
    expect(getShowIds()).toEqual([day1, day2]);
  });
});

describe('shows', () => {
  test('an updated show keeps its recordings', () => {
    const id = addShow(source);
    transferBackup();
    target.write(({ run, now }) =>
      run("INSERT INTO recording VALUES ('recording', ?, 'a.m4a', 10, 80000, ?)", [id, now]),
    );
    source.write((transaction) => setShowActual(transaction, id, 301));
    transferBackup();

    expect(target.getState().shows.byId.get(id).actualSec).toBe(301);
    expect(target.getState().recordings.rows).toHaveLength(1);
    expect(targetServices.databaseFile.dumpTables().discardedFile).toEqual([]);
  });

  test('a show at a venue with the same key links to the local venue', () => {
    addShow(target, { venue: { name: 'the back  room', city: 'AUSTIN', region: 'tx' } });
    const id = addShow(source);
    transferBackup();

    const { venues, shows } = target.getState();
    expect(venues.rows).toHaveLength(1);
    expect(shows.byId.get(id).venueId).toBe(venues.rows[0].id);
  });

  test('a restored set list changes an upcoming local show, and no past one', () => {
    const setListId = addSetList(source, 'Tuesday mic', [addJoke(source, 'Old')]);
    transferBackup();
    const upcomingId = addShow(target, { setListId });
    const pastId = addShow(target, { setListId, actualSec: 290 });
    const newJokeId = addJoke(source, 'New');
    source.write((transaction) => replaceEntries(transaction, setListId, [newJokeId]));
    transferBackup();

    expect(getShowTitles(upcomingId)).toEqual(['New']);
    expect(getShowTitles(pastId)).toEqual(['Old']);
  });

  test('a restored upcoming show follows a newer local set list', () => {
    const setListId = addSetList(source, 'Tuesday mic', [addJoke(source, 'Old')]);
    transferBackup();
    const newJokeId = addJoke(target, 'New');
    target.write((transaction) => replaceEntries(transaction, setListId, [newJokeId]));
    const id = addShow(source, { setListId });
    transferBackup();
    expect(getShowTitles(id)).toEqual(['New']);
  });
});

test('a failure at any statement changes nothing', () => {
  addJoke(target, 'Local');
  const { databaseFile } = targetServices;
  const [tables, state] = [databaseFile.dumpTables(), target.getState()];

  let successCount = 0;
  for (; ; successCount += 1) {
    databaseFile.failWrites(successCount);
    try {
      restoreBackup(target, JSON.parse(BACKUP_V1_TEXT));
      break;
    } catch (error) {
      expect(error.message).toContain('disk is full');
      expect(databaseFile.dumpTables()).toEqual(tables);
      expect(target.getState()).toBe(state);
    }
  }
  expect(successCount).toBeGreaterThan(5);
});
