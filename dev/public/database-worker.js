/** SQLite with FTS5, which expo-sqlite's browser build lacks. */

import {AccessHandlePoolVFS} from '/__dev/vendor/examples/AccessHandlePoolVFS.js';
import * as SQLite from '/__dev/vendor/sqlite-api.js';
import createModule from '/__dev/vendor/wa-sqlite.mjs';

const POOL_CAPACITY = 16;
const FILE_SUFFIXES = ['', '-journal', '-wal'];
const OPEN_FLAGS = SQLite.SQLITE_OPEN_MAIN_DB | SQLite.SQLITE_OPEN_READWRITE;
// SQLite's own file ids are memory addresses.
const FILE_ID = -1;

const moduleLoaded = createModule();
let sqlite;
let vfs;

async function openPool(poolDirectory) {
  const module = await moduleLoaded;
  const pool = await AccessHandlePoolVFS.create(poolDirectory, module);
  await pool.addCapacity(POOL_CAPACITY - pool.getCapacity());
  sqlite = SQLite.Factory(module);
  sqlite.vfs_register(pool, true);
  vfs = pool;
}

async function query(database, source, parameters) {
  const rows = [];
  for await (const statement of sqlite.statements(database, source)) {
    sqlite.bind_collection(statement, parameters);
    while ((await sqlite.step(statement)) === SQLite.SQLITE_ROW) {
      rows.push(sqlite.row(statement));
    }
  }
  return rows;
}

/** `access` receives the file's size. */
function accessFile(name, flags, access) {
  const output = new DataView(new ArrayBuffer(8));
  if (vfs.jOpen(name, FILE_ID, flags, output) !== SQLite.SQLITE_OK) {
    throw new Error(`Cannot open ${name} in the file pool`);
  }
  vfs.jFileSize(FILE_ID, output);
  try {
    return access(Number(output.getBigInt64(0, true)));
  } finally {
    vfs.jClose(FILE_ID);
  }
}

function hasFile(name) {
  const output = new DataView(new ArrayBuffer(4));
  vfs.jAccess(name, 0, output);
  return output.getInt32(0, true) === 1;
}

function readFile(name) {
  return accessFile(name, OPEN_FLAGS, size => {
    const bytes = new Uint8Array(size);
    vfs.jRead(FILE_ID, bytes, 0);
    return bytes;
  });
}

function writeFileStart(name, bytes) {
  accessFile(name, OPEN_FLAGS | SQLite.SQLITE_OPEN_CREATE, () =>
    vfs.jWrite(FILE_ID, bytes, 0),
  );
}

function removeDatabase(name) {
  for (const suffix of FILE_SUFFIXES) vfs.jDelete(name + suffix, 0);
}

// The pool cannot rename a file.
function moveDatabase(fromName, toName) {
  if (!hasFile(fromName)) throw new Error(`No database is named ${fromName}`);
  removeDatabase(toName);
  for (const suffix of FILE_SUFFIXES) {
    if (hasFile(fromName + suffix)) {
      writeFileStart(toName + suffix, readFile(fromName + suffix));
    }
  }
  removeDatabase(fromName);
}

const METHODS = {
  open: name => sqlite.open_v2(name),
  query,
  close: database => sqlite.close(database),
  getSize: name =>
    hasFile(name) ? accessFile(name, OPEN_FLAGS, size => size) : null,
  move: moveDatabase,
  remove: removeDatabase,
  damage: name => writeFileStart(name, new Uint8Array(4096)),
};

// The page sends one call at a time.
self.addEventListener(
  'message',
  async ({data: {poolDirectory, method, args}}) => {
    try {
      if (!vfs) await openPool(poolDirectory);
      self.postMessage({result: await METHODS[method](...args)});
    } catch (error) {
      self.postMessage({errorMessage: error.message});
    }
  },
);
