/** This device's bookkeeping for the sync store. */

import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {RecordType} from '@/services/records/records';

/** Records whose current version has not been published to the sync store. */
export const changeQueue = sqliteTable('changeQueue', {
  /** A record that changes again gets a new one. */
  id: integer().primaryKey(),
  recordType: text().$type<RecordType>().notNull(),
  recordId: text().notNull(),
});

/**
 * - `verified`: written here, or read and merged.
 * - `superseded`: not merged, because this version or a later tombstone is known.
 * - `unsupported`: intact, in a newer format.
 * - `invalid`: it has the hash in its name, but is no valid record.
 */
export type SyncFileState =
  'verified' | 'superseded' | 'unsupported' | 'invalid';

/** The store's record files that need no further reading. */
export const syncFiles = sqliteTable('syncFiles', {
  bucketPath: text().notNull(),
  name: text().notNull(),
  size: integer(),
  recordId: text().notNull(),
  hash: text().notNull(),
  state: text().$type<SyncFileState>().notNull(),
  /** Cleared once another version has beaten the tombstone. */
  isTombstone: integer({mode: 'boolean'}).notNull(),
});

export const syncBuckets = sqliteTable('syncBuckets', {
  path: text().primaryKey(),
  /** Every number in the bucket has been read, so it needs no listing. */
  isComplete: integer({mode: 'boolean'}).notNull(),
});

/**
 * - `unchecked`: not yet compared with the store.
 * - `upload`, `download`: only on this device, or only in the store.
 * - `synced`, `missing`: in both, or in neither.
 * - `remove`: its item is a tombstone.
 */
export type MediaState =
  'unchecked' | 'upload' | 'download' | 'synced' | 'missing' | 'remove';

/** One row for each file of each developed item. */
export const syncMedia = sqliteTable('syncMedia', {
  id: integer().primaryKey(),
  itemId: text().notNull(),
  directory: text().$type<'originals' | 'developed' | 'thumbnails'>().notNull(),
  name: text().notNull(),
  shard: text().notNull(),
  state: text().$type<MediaState>().notNull(),
  /** How many more syncs check the file, whatever its state. */
  recheckCount: integer().notNull(),
  /** Syncs that ended with the file `missing` since any file last arrived. */
  missingCount: integer().notNull(),
  /** Of the store's copy, as listed when `state` last changed. */
  size: integer(),
});

/** Items that another device added. Only their originals can be dropped. */
export const receivedItems = sqliteTable('receivedItems', {
  itemId: text().primaryKey(),
});

/** Files written to the store that its cloud has not confirmed. */
export const pendingUploads = sqliteTable('pendingUploads', {
  path: text().primaryKey(),
  recordId: text().notNull(),
  isMedia: integer({mode: 'boolean'}).notNull(),
});
