import { formatNumber } from '@/lib/format/text';

import { BackupError } from './errors';
import { RECORD_LABELS, SECTIONS, type Section } from './format';
import { backupSchema, type Backup } from './schema';

function createRecordError(section: Section, index: number, fault: string): BackupError {
  const record = `${RECORD_LABELS[section]} ${formatNumber(index + 1)}`;
  return new BackupError('invalidData', `${record} ${fault}.`);
}

/** `path` locates the value that failed the schema, such as ["jokes", 12, "title"]. */
function createSchemaError([key, index, field]: PropertyKey[]): BackupError {
  const section = SECTIONS.find((name) => name === key);
  if (section === undefined || typeof index !== 'number') {
    return new BackupError('invalidData', `Its “${String(key)}” is missing or invalid.`);
  }
  const fault = field ? `has a missing or invalid “${String(field)}”` : 'is invalid';
  return createRecordError(section, index, fault);
}

function checkJokeIds(
  section: Section,
  index: number,
  jokeIds: string[],
  isKnownId: (id: string) => boolean,
): void {
  if (!jokeIds.every(isKnownId)) {
    throw createRecordError(section, index, 'uses a joke that isn’t in the file');
  }
  if (new Set(jokeIds).size < jokeIds.length) {
    throw createRecordError(section, index, 'has the same joke twice');
  }
}

/** Returns the ids of `section`, and throws if one repeats. */
function collectIds(backup: Backup, section: Section): Set<string> {
  const ids = new Set<string>();
  backup[section].forEach(({ id }, index) => {
    if (ids.has(id)) throw createRecordError(section, index, 'has the id of an earlier one');
    ids.add(id);
  });
  return ids;
}

function checkReferences(backup: Backup): void {
  const jokeIds = collectIds(backup, 'jokes');
  const setListIds = collectIds(backup, 'setLists');
  const venueIds = collectIds(backup, 'venues');
  collectIds(backup, 'shows');

  backup.setLists.forEach((setList, index) => {
    checkJokeIds('setLists', index, setList.jokeIds, (id) => jokeIds.has(id));
  });

  backup.shows.forEach((show, index) => {
    if (!venueIds.has(show.venueId)) {
      throw createRecordError('shows', index, 'uses a venue that isn’t in the file');
    }
    if (show.setListId !== null && !setListIds.has(show.setListId)) {
      throw createRecordError('shows', index, 'uses a set list that isn’t in the file');
    }
    if (show.setListId !== null && show.isSetListDeleted) {
      throw createRecordError('shows', index, 'uses a set list that it marks as deleted');
    }
    checkJokeIds(
      'shows',
      index,
      show.jokeIds,
      (id) => jokeIds.has(id) || show.deletedJokes.some((joke) => joke.id === id),
    );
  });
}

/** Returns `value` without unknown keys, or throws a BackupError for its first fault. */
export function validateBackup(value: unknown): Backup {
  const result = backupSchema.safeParse(value);
  if (!result.success) throw createSchemaError(result.error.issues[0]?.path ?? []);
  checkReferences(result.data);
  return result.data;
}
