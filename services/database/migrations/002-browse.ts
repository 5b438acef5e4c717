export default `
CREATE TABLE itemIndex (
  month TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  itemId TEXT NOT NULL UNIQUE,
  initialBits INTEGER NOT NULL,
  prefixBits INTEGER NOT NULL,
  projectId TEXT,
  searchText TEXT NOT NULL,
  type TEXT,
  category TEXT,
  rating INTEGER NOT NULL,
  favourite INTEGER NOT NULL,
  lat REAL,
  lng REAL,
  placeName TEXT,
  value TEXT,
  room TEXT,
  author TEXT,
  materials TEXT,
  concepts TEXT,
  PRIMARY KEY (month, sortKey, itemId)
) WITHOUT ROWID;
-- Covers a search's month counts, which then read half as many pages.
CREATE INDEX itemIndexForSearch
  ON itemIndex (month, initialBits, prefixBits, projectId, searchText);
CREATE INDEX itemIndexByProject ON itemIndex (projectId)
  WHERE projectId IS NOT NULL;

CREATE TABLE itemTags (
  itemId TEXT NOT NULL,
  facet TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (itemId, facet, value)
) WITHOUT ROWID;
CREATE INDEX itemTagsByValue ON itemTags (facet, value);

CREATE TABLE projectIndex (
  projectId TEXT PRIMARY KEY NOT NULL,
  searchText TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE disabledFields (
  field TEXT PRIMARY KEY NOT NULL,
  marker TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE groupCounts (
  grouping TEXT NOT NULL,
  groupKey TEXT NOT NULL,
  itemCount INTEGER NOT NULL,
  PRIMARY KEY (grouping, groupKey)
) WITHOUT ROWID;
CREATE INDEX emptyGroupCounts ON groupCounts (itemCount) WHERE itemCount = 0;
`;
