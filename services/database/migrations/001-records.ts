const HEADER_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  version INTEGER NOT NULL,
  updatedAt TEXT NOT NULL,
  basedOn TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  unknownFields TEXT`;

export default `
CREATE TABLE items (${HEADER_COLUMNS},
  kind TEXT NOT NULL,
  source TEXT NOT NULL,
  fileName TEXT NOT NULL,
  originalName TEXT,
  thumbName TEXT,
  contentHash TEXT,
  importedName TEXT,
  importedPlaces TEXT,
  capturedAt TEXT NOT NULL,
  importedAt TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  durationSec REAL,
  look TEXT,
  edits TEXT,
  lat REAL,
  lng REAL,
  placeName TEXT,
  status TEXT NOT NULL,
  type TEXT,
  category TEXT,
  value TEXT,
  room TEXT,
  tags TEXT NOT NULL,
  rating INTEGER NOT NULL,
  favourite INTEGER NOT NULL,
  title TEXT,
  author TEXT,
  year INTEGER,
  note TEXT,
  recognisedText TEXT,
  labelForId TEXT,
  projectId TEXT,
  deletedAt TEXT
);
CREATE INDEX itemsByContentHash ON items (contentHash);
CREATE INDEX itemsByProject ON items (projectId) WHERE projectId IS NOT NULL;
CREATE INDEX itemsByLabel ON items (labelForId) WHERE labelForId IS NOT NULL;
CREATE INDEX itemsByImportedPlaces ON items (importedPlaces)
  WHERE importedPlaces IS NOT NULL;
CREATE INDEX itemsToDevelop ON items (deleted, importedAt)
  WHERE thumbName IS NULL;

CREATE TABLE projects (${HEADER_COLUMNS},
  name TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  coverItemId TEXT
);

CREATE TABLE boards (${HEADER_COLUMNS},
  format TEXT NOT NULL,
  title TEXT NOT NULL,
  itemIds TEXT NOT NULL,
  showCaptions INTEGER NOT NULL,
  showPlaces INTEGER NOT NULL,
  showMark INTEGER NOT NULL,
  showNotes INTEGER NOT NULL,
  landscape INTEGER NOT NULL,
  cropToFill INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE settings (${HEADER_COLUMNS},
  enabledFields TEXT NOT NULL
);

CREATE TABLE changeQueue (
  recordType TEXT NOT NULL,
  recordId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (recordType, recordId)
) WITHOUT ROWID;

CREATE TABLE trashEntries (
  itemId TEXT PRIMARY KEY NOT NULL,
  seenAt TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE localValues (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
) WITHOUT ROWID;
`;
