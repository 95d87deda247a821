import type { Joke } from '@/lib/jokes/schema';
import type { Recording } from '@/lib/recording/types';
import type { Database } from '@/lib/services/database';
import type { SetList } from '@/lib/setLists/schema';
import type { Show } from '@/lib/shows/schema';
import type { Venue } from '@/lib/venues/schema';

/** Reads the rows `ids` of one table, or all of its rows if `ids` is undefined. */
export type RowReader<Row> = (database: Database, ids?: readonly string[]) => Row[];

function selectRows<Row>(database: Database, select: string, ids?: readonly string[]): Row[] {
  // One JSON parameter avoids SQLite's limit of 32,766 variables.
  return ids
    ? database.getAll(`${select} WHERE id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(ids),
      ])
    : database.getAll(select);
}

export const readJokes: RowReader<Joke> = (database, ids) =>
  selectRows(database, 'SELECT * FROM joke', ids);

export const readSetLists: RowReader<SetList> = (database, ids) =>
  selectRows<Omit<SetList, 'jokeIds'> & { jokeIds: string }>(
    database,
    `SELECT *, (
       SELECT json_group_array(jokeId ORDER BY position) FROM setListEntry WHERE setListId = setList.id
     ) AS jokeIds FROM setList`,
    ids,
  ).map((row) => ({ ...row, jokeIds: JSON.parse(row.jokeIds) }));

export const readVenues: RowReader<Venue> = (database, ids) =>
  selectRows(database, 'SELECT * FROM venue', ids);

export const readShows: RowReader<Show> = (database, ids) =>
  selectRows<Omit<Show, 'isSetListDeleted'> & { isSetListDeleted: number }>(
    database,
    'SELECT * FROM show',
    ids,
  ).map((row) => ({ ...row, isSetListDeleted: row.isSetListDeleted === 1 }));

export const readRecordings: RowReader<Recording> = (database, ids) =>
  selectRows(database, 'SELECT * FROM recording', ids);
