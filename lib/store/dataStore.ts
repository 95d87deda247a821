import { createStore } from 'zustand/vanilla';

import { prepareDatabase } from '@/lib/database/prepareDatabase';
import { runTransaction, type Transaction } from '@/lib/database/transaction';
import type { Joke } from '@/lib/jokes/schema';
import type { Recording } from '@/lib/recording/types';
import type { Services } from '@/lib/services';
import type { Database } from '@/lib/services/database';
import type { SetList } from '@/lib/setLists/schema';
import type { Show } from '@/lib/shows/schema';
import type { Venue } from '@/lib/venues/schema';

import { createChangeLog, drainChangeLog } from './changeLog';
import {
  compareByCreatedAt,
  compareBySortIndex,
  EMPTY_COLLECTION,
  updateCollection,
  type Collection,
} from './collection';
import type { ReadonlyStore } from './readonlyStore';
import {
  readJokes,
  readRecordings,
  readSetLists,
  readShows,
  readVenues,
  type RowReader,
} from './readRows';

export interface Data {
  jokes: Collection<Joke>;
  setLists: Collection<SetList>;
  venues: Collection<Venue>;
  shows: Collection<Show>;
  recordings: Collection<Recording>;
}

/** An in-memory copy of the database, which is only ever updated from a committed transaction. */
export interface DataStore extends ReadonlyStore<Data> {
  /** For rows that are not held in memory: show entries and checkpoints. */
  reader: Pick<Database, 'getAll'>;
  /** Runs `operation` in one transaction. If it throws, the database and the state are unchanged. */
  write<Result>(operation: (transaction: Transaction) => Result): Result;
}

function readAllData(database: Database): Data {
  function loadCollection<Row extends { id: string }>(
    readRows: RowReader<Row>,
    compareRows: (first: Row, second: Row) => number,
  ): Collection<Row> {
    return updateCollection<Row>(EMPTY_COLLECTION, [], readRows(database), compareRows);
  }

  return {
    jokes: loadCollection(readJokes, compareBySortIndex),
    setLists: loadCollection(readSetLists, compareBySortIndex),
    venues: loadCollection(readVenues, compareByCreatedAt),
    shows: loadCollection(readShows, compareBySortIndex),
    recordings: loadCollection(readRecordings, compareByCreatedAt),
  };
}

function readChangedData(database: Database, data: Data): Data {
  function refreshCollection<Row extends { id: string }>(
    collection: Collection<Row>,
    ids: string[] | undefined,
    readRows: RowReader<Row>,
    compareRows: (first: Row, second: Row) => number,
  ): Collection<Row> {
    return ids
      ? updateCollection(collection, ids, readRows(database, ids), compareRows)
      : collection;
  }

  const changedIds = drainChangeLog(database);
  return {
    jokes: refreshCollection(data.jokes, changedIds.joke, readJokes, compareBySortIndex),
    setLists: refreshCollection(
      data.setLists,
      changedIds.setList,
      readSetLists,
      compareBySortIndex,
    ),
    venues: refreshCollection(data.venues, changedIds.venue, readVenues, compareByCreatedAt),
    shows: refreshCollection(data.shows, changedIds.show, readShows, compareBySortIndex),
    recordings: refreshCollection(
      data.recordings,
      changedIds.recording,
      readRecordings,
      compareByCreatedAt,
    ),
  };
}

/** Opens, migrates and loads the database. On failure it closes the connection and rethrows. */
export function openDataStore(
  services: Pick<Services, 'openDatabase' | 'clock' | 'createId'>,
): DataStore {
  const database = services.openDatabase();
  let initialData: Data;
  try {
    prepareDatabase(database);
    createChangeLog(database);
    initialData = readAllData(database);
  } catch (error) {
    database.close();
    throw error;
  }

  const { setState, ...store } = createStore(() => initialData);
  return {
    ...store,
    reader: database,
    write(operation) {
      const transaction: Transaction = {
        run: database.run,
        getAll: database.getAll,
        now: new Date(services.clock.getWallMs()).toISOString(),
        createId: services.createId,
      };
      const { result, data } = runTransaction(database, () => ({
        result: operation(transaction),
        data: readChangedData(database, store.getState()),
      }));
      setState(data);
      return result;
    },
  };
}
