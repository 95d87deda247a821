export const BACKUP_FORMAT = 'tightset-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export const SECTIONS = ['jokes', 'setLists', 'venues', 'shows'] as const;
export type Section = (typeof SECTIONS)[number];

/** The user's word for one record of each section. */
export const RECORD_LABELS: Record<Section, string> = {
  jokes: 'Joke',
  setLists: 'Set list',
  venues: 'Venue',
  shows: 'Show',
};
