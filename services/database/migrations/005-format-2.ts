const COMMON_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  deleted INTEGER NOT NULL,
  deletedAt TEXT,
  replacedSwitches TEXT`;

const createTable = (name: string, columns = '') => `
CREATE TABLE ${name} (${COMMON_COLUMNS}, ${columns} otherFields TEXT NOT NULL);
CREATE INDEX ${name}WithReplacedEdits ON ${name} (replacedSwitches, id)
  WHERE replacedSwitches IS NOT NULL;`;

const ITEM_COLUMNS = `
  kind TEXT NOT NULL,
  fileName TEXT NOT NULL,
  originalName TEXT,
  thumbName TEXT,
  contentHash TEXT,
  importedName TEXT,
  importedPlaces TEXT,
  capturedAt TEXT NOT NULL,
  isDateEstimated INTEGER NOT NULL,
  importedAt TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  durationSec REAL,
  lat REAL,
  lng REAL,
  placeName TEXT,
  status TEXT NOT NULL,
  type TEXT,
  category TEXT,
  value TEXT,
  room TEXT,
  rating INTEGER NOT NULL,
  favourite INTEGER NOT NULL,
  title TEXT,
  author TEXT,
  year INTEGER,
  labelForId TEXT,`;

// `upgradeStoredRecords` empties the format 1 tables into the new ones.
export default `
DROP INDEX itemsByContentHash;
DROP INDEX itemsByProject;
DROP INDEX itemsByLabel;
DROP INDEX itemsByImportedPlaces;
DROP INDEX itemsToDevelop;
DROP INDEX itemsToName;
ALTER TABLE items RENAME TO format1Items;
ALTER TABLE projects RENAME TO format1Projects;
ALTER TABLE boards RENAME TO format1Boards;
ALTER TABLE settings RENAME TO format1Settings;

${createTable('items', ITEM_COLUMNS)}
CREATE INDEX itemsByContentHash ON items (contentHash);
CREATE INDEX itemsByLabel ON items (labelForId) WHERE labelForId IS NOT NULL;
CREATE INDEX itemsByImportedPlaces ON items (importedPlaces)
  WHERE importedPlaces IS NOT NULL;
CREATE INDEX itemsToDevelop ON items (deleted, importedAt)
  WHERE thumbName IS NULL;
CREATE INDEX itemsToDevelopByFile ON items (fileName)
  WHERE thumbName IS NULL AND deleted = 0;
CREATE INDEX itemsToDevelopByOriginal ON items (originalName)
  WHERE thumbName IS NULL AND originalName IS NOT NULL;
CREATE INDEX itemsToName ON items (round(lat, 2), round(lng, 2), importedAt)
  WHERE placeName IS NULL AND deletedAt IS NULL
    AND lat IS NOT NULL AND lng IS NOT NULL;

${createTable('projects', 'name TEXT NOT NULL, coverItemId TEXT,')}
${createTable('boards', 'itemIds TEXT NOT NULL,')}
${createTable('settings')}
${createTable('savedSearches')}
${createTable('unknownRecords')}

ALTER TABLE changeQueue RENAME TO format1ChangeQueue;
CREATE TABLE changeQueue (
  id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
  recordType TEXT NOT NULL,
  recordId TEXT NOT NULL,
  UNIQUE (recordType, recordId)
);
INSERT INTO changeQueue (recordType, recordId)
  SELECT recordType, recordId FROM format1ChangeQueue;
DROP TABLE format1ChangeQueue;

ALTER TABLE trashEntries RENAME COLUMN itemId TO recordId;
ALTER TABLE trashEntries ADD COLUMN recordType TEXT NOT NULL DEFAULT 'item';
ALTER TABLE trashEntries ADD COLUMN dueAt TEXT;
CREATE INDEX trashEntriesInOrder
  ON trashEntries (recordType, seenAt DESC, recordId);

CREATE TABLE restoredRecords (
  recordId TEXT PRIMARY KEY NOT NULL,
  joinedAt TEXT
) WITHOUT ROWID;
CREATE INDEX restoredRecordsToJoin ON restoredRecords (joinedAt)
  WHERE joinedAt IS NULL;

CREATE TABLE mediaSizes (
  path TEXT PRIMARY KEY NOT NULL,
  size INTEGER NOT NULL
) WITHOUT ROWID;

ALTER TABLE syncMedia ADD COLUMN size INTEGER;
CREATE TABLE receivedItems (itemId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

DROP TABLE revivedItems;
DROP TABLE projectMoves;

-- Format 2 files that 1.0.0 set aside or skipped are read again.
UPDATE syncBuckets SET isComplete = 0
  WHERE path IN (SELECT bucketPath FROM syncFiles WHERE state <> 'verified');
DELETE FROM syncFiles WHERE state <> 'verified';
CREATE INDEX syncFilesInvalid ON syncFiles (state) WHERE state = 'invalid';
`;
