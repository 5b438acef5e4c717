import {Database} from 'node-sqlite3-wasm';

import type {SqlConnection} from '@/services/capabilities/storage';

/** A real SQLite. `filePath` may be ":memory:". */
export function openNodeDatabase(filePath: string): SqlConnection {
  const database = new Database(filePath);
  // This build has no shared memory, which WAL otherwise needs.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execute: async script => database.exec(script),
    // Rows arrive keyed by column name, so selected names must be distinct.
    query: async (statement, parameters) =>
      database.all(statement, parameters).map(row => Object.values(row)),
    close: async () => database.close(),
  };
}
