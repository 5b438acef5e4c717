/** A real SQLite and text files, both in memory, for thousands of fast runs. */

import {createHash} from 'node:crypto';

import memoize from 'lodash/memoize';
import {Database} from 'node-sqlite3-wasm';

export const computeSha256 = (text: string) =>
  createHash('sha256').update(text).digest('hex');

export function createMemoryFiles(textByUri: Map<string, string>) {
  function readText(uri: string) {
    if (!textByUri.has(uri)) throw new Error(`ENOENT: ${uri}`);
    return textByUri.get(uri);
  }

  return {
    documentUri: 'documents',
    cacheUri: 'cache',
    getInfo: async uri =>
      textByUri.has(uri)
        ? {size: Buffer.byteLength(readText(uri)), modifiedAtMs: 0}
        : null,
    listNames: async directoryUri =>
      [...textByUri.keys()]
        .filter(uri => uri.startsWith(`${directoryUri}/`))
        .map(uri => uri.slice(directoryUri.length + 1)),
    createDirectory: async () => {},
    readBytes: async uri => Buffer.from(readText(uri)),
    write: async (uri, text) => void textByUri.set(uri, text),
    async move(sourceUri, destinationUri) {
      textByUri.set(destinationUri, readText(sourceUri));
      textByUri.delete(sourceUri);
    },
    remove: async uri => void textByUri.delete(uri),
    computeHash: async uri => computeSha256(readText(uri)),
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
  };
}

export function createMemoryConnection() {
  const database = new Database(':memory:');
  const statements = [];
  const prepareStatement = memoize(source => {
    statements.push(database.prepare(source));
    return statements.at(-1);
  });

  return {
    execute: async script => database.exec(script),
    query: async (source, parameters) =>
      prepareStatement(source).all(parameters).map(Object.values),
    async close() {
      statements.forEach(statement => statement.finalize());
      database.close();
    },
  };
}
