/**
 * The tables that are derived from records. They need no migrations: any change
 * to these statements or to `INDEX_REVISION` rebuilds them at the next launch.
 */

import {COLUMN_NAMES, INDEX_COLUMNS} from './indexColumns';
import {TOKEN_SYMBOLS} from './searchText';
import {TEXT_COLUMNS} from './textColumns';

/** Raise it when the same tables get different content. */
export const INDEX_REVISION = 2;

const ITEM_COLUMNS = COLUMN_NAMES.map(
  name => `"${name}" ${INDEX_COLUMNS[name].type.replace('LIST', 'TEXT')}`,
);

// Pictures are analysed outside the write path, so triggers copy their colours.
const createColourTrigger = (event: string, row: string, colours: string) => [
  `DROP TRIGGER IF EXISTS copyColoursOn${event}`,
  `CREATE TRIGGER copyColoursOn${event} AFTER ${event} ON pictureAnalyses BEGIN
    UPDATE itemIndex SET colours = ${colours} WHERE itemId = ${row}.itemId;
  END`,
];

export const INDEX_TABLES = {
  itemIndex: [
    `CREATE TABLE itemIndex (
      searchId INTEGER NOT NULL,
      colours TEXT,
      ${ITEM_COLUMNS.join()},
      PRIMARY KEY (month, sortKey, itemId),
      UNIQUE (itemId)
    ) WITHOUT ROWID`,
    `CREATE INDEX itemIndexByYear ON itemIndex (yearEnd, year, searchId)
      WHERE year IS NOT NULL`,
    `CREATE INDEX itemIndexByColours ON itemIndex (colours, searchId)
      WHERE colours IS NOT NULL`,
    `CREATE INDEX itemIndexByTitle ON itemIndex (titleKey)
      WHERE titleKey IS NOT NULL`,
    `CREATE INDEX itemIndexByMapCell ON itemIndex (mapCell, lat, lng)
      WHERE mapCell IS NOT NULL`,
    `CREATE INDEX itemIndexByMapCellLng ON itemIndex (mapCell, lng)
      WHERE mapCell IS NOT NULL`,
    ...createColourTrigger('Insert', 'new', 'new.colours'),
    ...createColourTrigger('Update', 'new', 'new.colours'),
    ...createColourTrigger('Delete', 'old', 'NULL'),
  ],
  itemText: [
    `CREATE VIRTUAL TABLE itemText USING fts5(
      ${Object.keys(TEXT_COLUMNS).join()},
      content = '', contentless_delete = 1,
      tokenize = "ascii tokenchars '${TOKEN_SYMBOLS}'"
    )`,
  ],
  itemWords: ['CREATE VIRTUAL TABLE itemWords USING fts5vocab(itemText, row)'],
  projectIndex: [
    `CREATE TABLE projectIndex (
      projectId TEXT PRIMARY KEY NOT NULL,
      token TEXT NOT NULL,
      searchText TEXT
    ) WITHOUT ROWID`,
  ],
  boardIndex: [
    'CREATE TABLE boardIndex (boardId TEXT PRIMARY KEY NOT NULL, itemIds TEXT)',
  ],
  indexSettings: [
    'CREATE TABLE indexSettings (disabledFields TEXT, columnFilter TEXT)',
    `INSERT INTO indexSettings VALUES ('[]', '')`,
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
  // Only release 1.0.0 used these, so a rebuild drops them and creates nothing.
  disabledFields: [],
  itemTags: [],
};
