export default `
CREATE TABLE itemIndex (
  month TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  itemId TEXT NOT NULL UNIQUE,
  type TEXT,
  category TEXT,
  projectId TEXT,
  rating INTEGER NOT NULL,
  favourite INTEGER NOT NULL,
  lat REAL,
  lng REAL,
  placeName TEXT,
  searchText TEXT NOT NULL,
  PRIMARY KEY (month, sortKey, itemId)
) WITHOUT ROWID;

CREATE TABLE itemTags (
  itemId TEXT NOT NULL,
  facet TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (itemId, facet, value)
) WITHOUT ROWID;
CREATE INDEX itemTagsByValue ON itemTags (facet, value);
`;
