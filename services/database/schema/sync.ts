/** This device's bookkeeping for merging and for the sync store. */

import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {MediaDirectory} from '@/services/media/mediaFiles';
import type {EditableField} from '@/services/merge/editableFields';
import type {ArchiveRecord} from '@/services/records/records';

/** One row for each edit that the user made on this device. */
export const localEdits = sqliteTable('localEdits', {
  recordId: text().notNull(),
  editedAt: text().notNull(),
  deviceId: text().notNull(),
  /** The fields that the edit changed and no merge has overwritten since. */
  fields: text({mode: 'json'}).$type<EditableField[]>().notNull(),
});

/** Local edits that lost to a version which had not seen them. */
export const editConflicts = sqliteTable('editConflicts', {
  id: integer().primaryKey(),
  recordId: text().notNull(),
  fields: text({mode: 'json'}).$type<EditableField[]>().notNull(),
  lostVersion: text({mode: 'json'}).$type<ArchiveRecord>().notNull(),
});

/** Coordinates that a merge has dropped, until they are written again. */
export const lostCoordinates = sqliteTable('lostCoordinates', {
  itemId: text().primaryKey(),
  lat: real(),
  lng: real(),
});

/** Items whose tombstone was beaten. The purge may have taken their original. */
export const revivedItems = sqliteTable('revivedItems', {
  itemId: text().primaryKey(),
});

/** Items that this device moved in a project merge, so it can be reversed. */
export const projectMoves = sqliteTable('projectMoves', {
  itemId: text().primaryKey(),
  sourceId: text().notNull(),
  targetId: text().notNull(),
});

/**
 * - `verified`: written here, or read and merged.
 * - `superseded`: not merged, because this version or a later one is known.
 * - `unsupported`: intact, in a format that this release cannot read.
 */
export type SyncFileState = 'verified' | 'superseded' | 'unsupported';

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
  directory: text().$type<MediaDirectory>().notNull(),
  name: text().notNull(),
  shard: text().notNull(),
  state: text().$type<MediaState>().notNull(),
  /** How many more syncs check the file, whatever its state. */
  recheckCount: integer().notNull(),
  /** Syncs that ended with the file `missing` since any file last arrived. */
  missingCount: integer().notNull(),
});

/** Files written to the store that its cloud has not confirmed. */
export const pendingUploads = sqliteTable('pendingUploads', {
  path: text().primaryKey(),
  recordId: text().notNull(),
  isMedia: integer({mode: 'boolean'}).notNull(),
});
