// Positions have no UNIQUE constraint, because SQLite checks one per row during a shift.
export const VERSION_1 = `
CREATE TABLE joke (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  status TEXT NOT NULL CHECK (status IN ('solid', 'working')),
  durationSec INTEGER NOT NULL CHECK (durationSec BETWEEN 0 AND 3599),
  sortIndex INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 20000)
) STRICT;
CREATE INDEX jokeBySortIndex ON joke (sortIndex);

CREATE TABLE setList (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  targetSec INTEGER CHECK (targetSec BETWEEN 0 AND 14399),
  sortIndex INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE setListEntry (
  id TEXT NOT NULL,
  setListId TEXT NOT NULL REFERENCES setList ON DELETE CASCADE,
  jokeId TEXT NOT NULL REFERENCES joke,
  position INTEGER NOT NULL CHECK (position >= 0),
  PRIMARY KEY (setListId, jokeId)
) STRICT, WITHOUT ROWID;
CREATE INDEX setListEntryByJoke ON setListEntry (jokeId);

CREATE TABLE venue (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  city TEXT NOT NULL CHECK (length(city) <= 80),
  region TEXT NOT NULL CHECK (length(region) <= 80),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE show (
  id TEXT PRIMARY KEY,
  performedAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL CHECK (utcOffsetMinutes BETWEEN -1440 AND 1440),
  venueId TEXT NOT NULL REFERENCES venue,
  setListId TEXT REFERENCES setList,
  isSetListDeleted INTEGER NOT NULL DEFAULT 0
    CHECK (isSetListDeleted = 0 OR (isSetListDeleted = 1 AND setListId IS NULL)),
  slotSec INTEGER CHECK (slotSec BETWEEN 0 AND 14399),
  actualSec INTEGER CHECK (actualSec >= 0),
  sortIndex INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 20000)
) STRICT;
CREATE INDEX showBySortIndex ON show (sortIndex);
CREATE INDEX showByVenue ON show (venueId);
CREATE INDEX showBySetList ON show (setListId);

-- jokeId is no foreign key: an entry outlives its joke, and then shows title and durationSec.
CREATE TABLE showEntry (
  showId TEXT NOT NULL REFERENCES show ON DELETE CASCADE,
  jokeId TEXT NOT NULL,
  position INTEGER NOT NULL CHECK (position >= 0),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  durationSec INTEGER NOT NULL CHECK (durationSec BETWEEN 0 AND 3599),
  PRIMARY KEY (showId, jokeId)
) STRICT, WITHOUT ROWID;

CREATE TABLE recording (
  id TEXT PRIMARY KEY,
  showId TEXT NOT NULL REFERENCES show ON DELETE CASCADE,
  fileUri TEXT NOT NULL UNIQUE,
  durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
  sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX recordingByShow ON recording (showId);

-- A recording from Start until it is saved. fileUri is the .m4a that saving will write.
CREATE TABLE pendingRecording (
  id TEXT PRIMARY KEY,
  showId TEXT NOT NULL REFERENCES show ON DELETE CASCADE,
  fileUri TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

-- The files that the microphone wrote for a pending recording, in order of position.
CREATE TABLE pendingSegment (
  position INTEGER PRIMARY KEY,
  pendingRecordingId TEXT NOT NULL REFERENCES pendingRecording ON DELETE CASCADE,
  fileUri TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

-- Files to delete. A row's deletion, cascades included, queues its file in the same transaction.
CREATE TABLE discardedFile (fileUri TEXT PRIMARY KEY) STRICT;
CREATE TRIGGER discardRecordingFile AFTER DELETE ON recording
  BEGIN INSERT OR IGNORE INTO discardedFile VALUES (OLD.fileUri); END;
CREATE TRIGGER discardPendingRecordingFile AFTER DELETE ON pendingRecording
  BEGIN INSERT OR IGNORE INTO discardedFile VALUES (OLD.fileUri); END;
CREATE TRIGGER discardPendingSegmentFile AFTER DELETE ON pendingSegment
  BEGIN INSERT OR IGNORE INTO discardedFile VALUES (OLD.fileUri); END;
CREATE TRIGGER retainRecordingFile AFTER INSERT ON recording
  BEGIN DELETE FROM discardedFile WHERE fileUri = NEW.fileUri; END;

-- Unfinished work that must survive the process, such as an editor draft or a running timer.
CREATE TABLE checkpoint (
  name TEXT PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;
`;
