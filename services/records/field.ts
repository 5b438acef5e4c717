/** An entry of a field registry, and the kinds of field that recur. */

import {z} from 'zod';

import type {OptionalField} from '@/constants/fields';

import {EPOCH, idSchema, instantSchema} from './header';

export type Field = {
  schema: z.ZodType;
  /** The value of a record that lacks the field. */
  default: unknown;
  /** A field without one is never listed as a replaced edit. */
  label?: string;
  /** The switch in Settings that hides the field. */
  switchId?: OptionalField;
  /** How it is typed. A `line` gets a row in detail and in the Tag form. */
  input?: 'line' | 'paragraph';
  /** Of typed text, in Unicode code points. */
  maxLength?: number;
  /** Fields of one group share a stamp, so a merge takes them together. */
  mergeGroup?: string;
  /** Each member or entry has its own stamp. A `derived` field has none. */
  merge?: 'members' | 'entries' | 'derived';
  /** Its text is in the search index. */
  isSearched?: boolean;
  /** The plain XMP property that import reads and export writes. */
  xmpProperty?: `${string}:${string}`;
};

export type FieldRegistry = Record<string, Field>;

export type FieldValues<Registry extends FieldRegistry> = {
  -readonly [Name in keyof Registry]: z.infer<Registry[Name]['schema']>;
};

/** The names in `Registry` whose entries have the properties of `Match`. */
export type FieldName<Registry, Match> = {
  [Name in keyof Registry]: Registry[Name] extends Match ? Name : never;
}[keyof Registry];

export const TRASH_GROUP = 'trash';

export const OPTIONAL_TEXT = {schema: z.string().nullable(), default: null};
export const OPTIONAL_ID = {schema: idSchema.nullable(), default: null};
export const TEXT = {schema: z.string(), default: ''};
export const FLAG = {schema: z.boolean(), default: false};
export const INSTANT = {schema: instantSchema, default: EPOCH};

export const ID_SET = {
  schema: z.array(idSchema),
  default: [],
  merge: 'members',
} as const;

/** Set while the record is in Recently deleted. */
export const DELETED_AT = {
  schema: instantSchema.nullable(),
  default: null,
  mergeGroup: TRASH_GROUP,
};

export const fractionSchema = z.number().min(0).max(1);
