export default `
CREATE TABLE localEdits (
  recordId TEXT NOT NULL,
  editedAt TEXT NOT NULL,
  deviceId TEXT NOT NULL,
  fields TEXT NOT NULL,
  PRIMARY KEY (recordId, editedAt)
) WITHOUT ROWID;

CREATE TABLE editConflicts (
  id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
  recordId TEXT NOT NULL,
  fields TEXT NOT NULL,
  lostVersion TEXT NOT NULL
);
CREATE INDEX editConflictsByRecord ON editConflicts (recordId);

CREATE TABLE lostCoordinates (
  itemId TEXT PRIMARY KEY NOT NULL,
  lat REAL,
  lng REAL
) WITHOUT ROWID;

CREATE TABLE revivedItems (itemId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

CREATE TABLE projectMoves (
  itemId TEXT PRIMARY KEY NOT NULL,
  sourceId TEXT NOT NULL,
  targetId TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE syncFiles (
  bucketPath TEXT NOT NULL,
  name TEXT NOT NULL,
  size INTEGER,
  recordId TEXT NOT NULL,
  hash TEXT NOT NULL,
  state TEXT NOT NULL,
  isTombstone INTEGER NOT NULL,
  PRIMARY KEY (bucketPath, name)
);
CREATE INDEX syncFilesByRecord ON syncFiles (recordId, hash, state);
CREATE INDEX syncFilesUnsupported ON syncFiles (state)
  WHERE state = 'unsupported';
CREATE INDEX syncFilesTombstones ON syncFiles (isTombstone, recordId)
  WHERE isTombstone = 1;

CREATE TABLE syncBuckets (
  path TEXT PRIMARY KEY NOT NULL,
  isComplete INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE syncMedia (
  id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
  itemId TEXT NOT NULL,
  directory TEXT NOT NULL,
  name TEXT NOT NULL,
  shard TEXT NOT NULL,
  state TEXT NOT NULL,
  recheckCount INTEGER NOT NULL,
  missingCount INTEGER NOT NULL
);
CREATE INDEX syncMediaByItem ON syncMedia (itemId);
CREATE INDEX syncMediaByShard ON syncMedia (shard, name);
CREATE INDEX syncMediaByState ON syncMedia (state, directory);
CREATE INDEX syncMediaToRecheck ON syncMedia (shard)
  WHERE recheckCount > 0;

CREATE TABLE pendingUploads (
  path TEXT PRIMARY KEY NOT NULL,
  recordId TEXT NOT NULL,
  isMedia INTEGER NOT NULL
) WITHOUT ROWID;
`;
