/**
 * The tables that are derived from records. They need no migrations: any change
 * to this text, `INDEX_REVISION` included, rebuilds them at the next launch.
 */

/** Raise it when the same tables get different content. */
export const INDEX_REVISION = 1;

export const INDEX_TABLES = {
  itemIndex: [
    `CREATE TABLE itemIndex (
      month TEXT NOT NULL,
      sortKey TEXT NOT NULL,
      itemId TEXT NOT NULL UNIQUE,
      initialBits INTEGER NOT NULL,
      prefixBits INTEGER NOT NULL,
      projectIds TEXT,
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
    ) WITHOUT ROWID`,
    // Covers a search's month counts, which then read half as many pages.
    `CREATE INDEX itemIndexForSearch
      ON itemIndex (month, initialBits, prefixBits, searchText)`,
    // Queries use an expression index only if they repeat its expressions exactly.
    `CREATE INDEX itemIndexByMapCell ON itemIndex (
      CAST(lat + 90 AS INTEGER), CAST(lng + 180 AS INTEGER), lat, lng
    ) WHERE lat + lng IS NOT NULL`,
  ],
  itemTags: [
    `CREATE TABLE itemTags (
      itemId TEXT NOT NULL,
      facet TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (itemId, facet, value)
    ) WITHOUT ROWID`,
    'CREATE INDEX itemTagsByValue ON itemTags (facet, value)',
  ],
  itemProjects: [
    `CREATE TABLE itemProjects (
      itemId TEXT NOT NULL,
      projectId TEXT NOT NULL,
      PRIMARY KEY (itemId, projectId)
    ) WITHOUT ROWID`,
    'CREATE INDEX itemProjectsByProject ON itemProjects (projectId)',
  ],
  projectIndex: [
    `CREATE TABLE projectIndex (
      projectId TEXT PRIMARY KEY NOT NULL,
      searchText TEXT NOT NULL
    ) WITHOUT ROWID`,
  ],
  disabledFields: [
    `CREATE TABLE disabledFields (
      field TEXT PRIMARY KEY NOT NULL,
      marker TEXT NOT NULL
    ) WITHOUT ROWID`,
  ],
  groupCounts: [
    `CREATE TABLE groupCounts (
      grouping TEXT NOT NULL,
      groupKey TEXT NOT NULL,
      itemCount INTEGER NOT NULL,
      PRIMARY KEY (grouping, groupKey)
    ) WITHOUT ROWID`,
    'CREATE INDEX emptyGroupCounts ON groupCounts (itemCount) WHERE itemCount = 0',
  ],
};
