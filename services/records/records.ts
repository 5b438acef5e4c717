/** The one JSON form of each record, for storage, sync and export. */

import mapValues from 'lodash/mapValues';
import {z} from 'zod';

import {MAX_PROJECT_NAME_LENGTH} from '@/constants/limits';

import {BOARD_FIELDS} from './boardFields';
import {
  DELETED_AT,
  ID_SET,
  INSTANT,
  OPTIONAL_ID,
  TEXT,
  type FieldRegistry,
  type FieldValues,
} from './field';
import {createRecordHeader, headerSchema, type RecordHeader} from './header';
import {ITEM_FIELDS} from './itemFields';

export const SETTINGS_ID = 'settings';

const clauseSchema = z.object({
  /** An id in the filter registry. */
  filter: z.string(),
  values: z.array(z.string()),
  isNegated: z.boolean().optional(),
});

export const RECORD_FIELDS = {
  settings: {
    disabledFields: ID_SET,
    /** Whether a text that may be an address is shared, by the text's hash. */
    addressAnswers: {
      schema: z.record(z.string(), z.boolean()),
      default: {},
      merge: 'entries',
    },
  },
  project: {
    name: {...TEXT, label: 'Name', maxLength: MAX_PROJECT_NAME_LENGTH},
    description: {
      ...TEXT,
      label: 'Description',
      input: 'paragraph',
      maxLength: 2000,
    },
    coverItemId: {...OPTIONAL_ID, label: 'Cover'},
    /** The projects of the same name whose items this one has taken. */
    mergedIds: ID_SET,
    createdAt: INSTANT,
    deletedAt: DELETED_AT,
  },
  item: ITEM_FIELDS,
  board: BOARD_FIELDS,
  savedSearch: {
    name: {...TEXT, label: 'Name', maxLength: 60},
    clauses: {schema: z.array(clauseSchema), default: [], label: 'Search'},
    createdAt: INSTANT,
    deletedAt: DELETED_AT,
  },
  /** A type of a newer release. It is stored, merged and exported, never shown. */
  unknown: {},
} as const satisfies Record<string, FieldRegistry>;

export type RecordType = keyof typeof RECORD_FIELDS;

type RecordsByType = {
  [Type in RecordType]: RecordHeader &
    FieldValues<(typeof RECORD_FIELDS)[Type]> & {
      record: Type;
      /** The `record` that an unknown record has in its JSON. */
      unknownType?: string;
    };
};

export type ArchiveRecord = RecordsByType[RecordType];
export type RecordOf<Type extends RecordType> = Extract<
  ArchiveRecord,
  {record: Type}
>;
export type Item = RecordOf<'item'>;
export type Project = RecordOf<'project'>;
export type Board = RecordOf<'board'>;
export type Settings = RecordOf<'settings'>;
export type Edits = NonNullable<Item['edits']>;
export type Tag = Item['tags'][number];

/** `previous` is null for a new record. */
export type RecordChange<Value extends ArchiveRecord = ArchiveRecord> = {
  previous: Value | null;
  next: Value;
};

export const RECORD_TYPES = Object.keys(RECORD_FIELDS) as RecordType[];

/** A value for each record type, derived from its fields. */
export function mapRegistries<Value>(
  getValue: (fields: FieldRegistry) => Value,
): Record<RecordType, Value> {
  const registries: Record<RecordType, FieldRegistry> = RECORD_FIELDS;
  return mapValues(registries, fields => getValue(fields));
}

const SCHEMAS = mapRegistries(fields =>
  headerSchema.extend(mapValues(fields, field => field.schema)),
);

const BLANK_RECORDS = mapRegistries(fields => ({
  record: '',
  ...createRecordHeader(''),
  ...mapValues(fields, field => field.default),
}));

/** Throws a ZodError. Fields that this release does not know are allowed. */
export function assertValidRecord(record: ArchiveRecord): void {
  SCHEMAS[record.record].parse(record);
}

/** An unsaved record in which every field has its default. */
export function createBlankRecord<Type extends RecordType>(
  type: Type,
  id: string,
): RecordOf<Type> {
  return {...BLANK_RECORDS[type], record: type, id} as RecordOf<Type>;
}

/** False for a record in Recently deleted and for a tombstone. */
export function isActiveRecord(record: ArchiveRecord): boolean {
  return !record.deleted && !('deletedAt' in record && record.deletedAt);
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
