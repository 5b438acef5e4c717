/** Ways to damage a database file. */

import {readFileSync, writeFileSync} from 'node:fs';

import {DATABASE_NAME} from '@/services/archive/openArchive';

import {openNodeDatabase} from './nodeDatabase';

const SELECT_ROOT_PAGE =
  "SELECT rootpage FROM sqlite_schema WHERE name = 'items'";
const PAGE_SIZE_OFFSET = 16;
const INTERIOR_PAGE_TYPE = 5;
const LAST_CHILD_OFFSET = 8;

function editFile(
  filePath: string,
  edit: (bytes: Buffer, pageSize: number) => Buffer,
) {
  const bytes = readFileSync(filePath);
  writeFileSync(filePath, edit(bytes, bytes.readUInt16BE(PAGE_SIZE_OFFSET)));
}

export const zeroHeader = (filePath: string) =>
  editFile(filePath, bytes => bytes.fill(0, 0, 4096));

export const cutLastPage = (filePath: string) =>
  editFile(filePath, (bytes, pageSize) => bytes.subarray(0, -pageSize));

/** Zeroes the page that holds a table's last rows. */
function zeroLastLeaf(filePath: string, rootPage) {
  editFile(filePath, (bytes, pageSize) => {
    let offset = (rootPage - 1) * pageSize;
    while (bytes[offset] === INTERIOR_PAGE_TYPE) {
      offset = (bytes.readUInt32BE(offset + LAST_CHILD_OFFSET) - 1) * pageSize;
    }
    return bytes.fill(0, offset, offset + pageSize);
  });
}

export async function zeroItemsPage(filePath: string) {
  const connection = openNodeDatabase(filePath);
  const [[rootPage]] = await connection.query(SELECT_ROOT_PAGE, []);
  await connection.close();
  zeroLastLeaf(filePath, rootPage);
}

/** For an open database, which must first write and forget its cached pages. */
export async function zeroOpenItemsPage({archive: {db}, device}) {
  const [[rootPage]] = await db.values(SELECT_ROOT_PAGE);
  await db.run('PRAGMA wal_checkpoint(TRUNCATE)');
  zeroLastLeaf(device.databaseFiles.getPath(DATABASE_NAME), rootPage);
  await db.run('PRAGMA shrink_memory');
}
