/** The one JSON form of each record, for storage, sync and export. */

import {z} from 'zod';

import {TAG_FACETS} from '@/constants/fields';
import {ITEM_TYPES} from '@/constants/vocabulary';

export const RECORD_VERSION = 1;
export const SETTINGS_ID = 'settings';

// Ids and names from other devices become paths, so they exclude separators.
const id = z.string().regex(/^[\w-]{1,64}$/);
const fileName = z.string().regex(/^\w[\w.-]{0,127}$/);
const instant = z.iso.datetime({offset: true});
const optionalText = z.string().nullable();
const fraction = z.number().min(0).max(1);

const recordHeader = z.object({
  version: z.int().min(1),
  id,
  updatedAt: instant,
  /** For each device id, the latest user edit that this version includes. */
  basedOn: z.record(z.string(), instant),
  /** A tombstone: the record is gone for good and its content is emptied. */
  deleted: z.boolean(),
});

const editsSchema = z.object({
  /** Clockwise degrees, applied first. */
  rotation: z.literal([0, 90, 180, 270]),
  /** Correction of converging verticals, applied second. */
  perspective: z.number().min(-1).max(1),
  /** Fractions of the rotated and corrected image, applied last. */
  crop: z
    .object({x: fraction, y: fraction, width: fraction, height: fraction})
    .nullable(),
});

/** `value` is a vocabulary id, or free text for a keyword. */
const tagSchema = z.object({facet: z.enum(TAG_FACETS), value: z.string()});

const itemSchema = recordHeader.extend({
  record: z.literal('item'),
  kind: z.enum(['photo', 'video']),
  source: z.enum(['camera', 'share', 'import']),
  /** The file that is shown. Empty only in a tombstone. */
  fileName: fileName.or(z.literal('')),
  /** The untouched file, when `fileName` was developed from it. */
  originalName: fileName.nullable(),
  /** Null until the item has been developed. */
  thumbName: fileName.nullable(),
  /** SHA-256 of the untouched file. Null until the item has been developed. */
  contentHash: optionalText,
  importedName: optionalText,
  /** The places that an imported file named, so that export can withhold them. */
  importedPlaces: z
    .object({names: z.array(z.string()), sublocations: z.array(z.string())})
    .nullable(),
  /** Wall-clock time, with its UTC offset where known. */
  capturedAt: z.iso.datetime({offset: true, local: true}),
  importedAt: instant,
  width: z.int().min(0),
  height: z.int().min(0),
  durationSec: z.number().min(0).nullable(),
  look: optionalText,
  edits: editsSchema.nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  placeName: optionalText,
  status: z.enum(['untagged', 'partial', 'filed']),
  type: z.enum(ITEM_TYPES).nullable(),
  category: optionalText,
  value: optionalText,
  room: optionalText,
  tags: z.array(tagSchema),
  rating: z.int().min(0).max(5),
  favourite: z.boolean(),
  title: optionalText,
  author: optionalText,
  year: z.int().nullable(),
  note: optionalText,
  recognisedText: optionalText,
  labelForId: id.nullable(),
  projectId: id.nullable(),
  /** Set while the item is in Recently deleted. */
  deletedAt: instant.nullable(),
  /** In Recently deleted until a device that has the original restores it. */
  isRestorePending: z.boolean().optional(),
});

const projectSchema = recordHeader.extend({
  record: z.literal('project'),
  name: z.string(),
  createdAt: instant,
  coverItemId: id.nullable(),
  /** On a tombstone: the project of the same name that replaced this one. */
  mergedIntoId: id.optional(),
  /** The projects that this one is known to have replaced. */
  mergedIds: z.array(id).optional(),
});

const boardSchema = recordHeader.extend({
  record: z.literal('board'),
  format: z.enum(['b1', 'a2', 'a4journal', 'square', 'portrait', 'story']),
  title: z.string(),
  itemIds: z.array(id),
  showCaptions: z.boolean(),
  showPlaces: z.boolean(),
  showMark: z.boolean(),
  showNotes: z.boolean(),
  landscape: z.boolean(),
  cropToFill: z.boolean(),
  createdAt: instant,
});

const settingsSchema = recordHeader.extend({
  record: z.literal('settings'),
  enabledFields: z.array(z.string()),
});

const recordSchema = z.discriminatedUnion('record', [
  itemSchema,
  projectSchema,
  boardSchema,
  settingsSchema,
]);

export type RecordHeader = z.infer<typeof recordHeader>;
export type Edits = z.infer<typeof editsSchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Project = z.infer<typeof projectSchema>;
export type Board = z.infer<typeof boardSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type ArchiveRecord = z.infer<typeof recordSchema>;
export type RecordType = ArchiveRecord['record'];
export type RecordOf<Type extends RecordType> = Extract<
  ArchiveRecord,
  {record: Type}
>;

/** `previous` is null for a new record. */
export type RecordChange<Value extends ArchiveRecord = ArchiveRecord> = {
  previous: Value | null;
  next: Value;
};

/** Throws a ZodError. Returns `input` itself, so unknown fields are kept. */
export function parseRecord(input: unknown): ArchiveRecord {
  recordSchema.parse(input);
  return input as ArchiveRecord;
}

/** The header of an unsaved record. The write path stamps it. */
export function createRecordHeader(recordId: string): RecordHeader {
  return {
    version: RECORD_VERSION,
    id: recordId,
    updatedAt: new Date(0).toISOString(),
    basedOn: {},
    deleted: false,
  };
}

export function filterChanges<Type extends RecordType>(
  changes: RecordChange[],
  type: Type,
): RecordChange<RecordOf<Type>>[] {
  return changes.filter(
    (change): change is RecordChange<RecordOf<Type>> =>
      change.next.record === type,
  );
}
