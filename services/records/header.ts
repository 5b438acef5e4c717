/** What every record has beside its fields. docs/records.md describes it. */

import {z} from 'zod';

export const RECORD_VERSION = 2;

/** The key in `stamps` that stands for every register without its own stamp. */
export const DEFAULT_STAMP_KEY = '*';

/** From lowest to highest. `none` marks a value that nobody supplied. */
export const STAMP_RANKS = ['none', 'initial', 'user'] as const;

// Ids from other devices become paths, so they exclude separators.
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const instantSchema = z.iso.datetime({offset: true});

const MAX_EPOCH_MS = Date.UTC(9999, 0);
const epochMs = z.int().min(0).max(MAX_EPOCH_MS);
const versionVectorSchema = z.record(z.string(), epochMs);

const stampSchema = z.object({
  rank: z.enum(STAMP_RANKS),
  /** Milliseconds since the epoch. With `editor`, it identifies a user's edit. */
  at: epochMs,
  editor: z.string().optional(),
  /** How many times background work has rewritten the value since. */
  revision: z.int().min(1).optional(),
});

const editSchema = z.object({
  key: z.string(),
  stamp: stampSchema,
  /** Absent for a removal. */
  value: z.unknown().optional(),
});

export const headerSchema = z.object({
  version: z.int().min(1),
  id: idSchema,
  /** The latest of `stamps`. */
  updatedAt: instantSchema,
  /** By register key. */
  stamps: z.record(z.string(), stampSchema),
  /** For each editor, the latest edit that this version includes. */
  versionVector: versionVectorSchema,
  /** The edits that were deleted for good. Null if the record never was. */
  purgedVector: versionVectorSchema.nullable(),
  /** True when `purgedVector` includes every edit: the record is a tombstone. */
  deleted: z.boolean(),
  /** Edits that lost to a concurrent edit of the same register. */
  replaced: z.array(editSchema),
});

export type Stamp = z.infer<typeof stampSchema>;
export type RegisterEdit = z.infer<typeof editSchema>;
export type VersionVector = z.infer<typeof versionVectorSchema>;
export type RecordHeader = z.infer<typeof headerSchema>;

export const EPOCH = new Date(0).toISOString();
const NO_STAMP: Stamp = {rank: 'none', at: 0};

/** The header of an unsaved record. The write path stamps it. */
export function createRecordHeader(id: string): RecordHeader {
  return {
    version: RECORD_VERSION,
    id,
    updatedAt: EPOCH,
    stamps: {[DEFAULT_STAMP_KEY]: NO_STAMP},
    versionVector: {},
    purgedVector: null,
    deleted: false,
    replaced: [],
  };
}

export function getStamp({stamps}: RecordHeader, key: string): Stamp {
  return stamps[key] ?? stamps[DEFAULT_STAMP_KEY] ?? NO_STAMP;
}
