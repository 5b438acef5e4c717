/**
 * A record as registers: the values that are stamped, merged and undone alone.
 * A key is a field's name, a merge group's name, or `<field>/<member>`.
 */

import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type {Field, FieldRegistry} from './field';
import {getTagKey} from './filing';
import {headerSchema} from './header';
import {deriveFields} from './normalizeRecord';
import {
  mapRegistries,
  RECORD_FIELDS,
  type ArchiveRecord,
  type RecordType,
  type Tag,
} from './records';

/** An absent member or entry is undefined. */
type Registers = Map<string, unknown>;
type Properties = Record<string, unknown>;
type Layout = {field: Field; names: string[]};

export type RegisterChange = {key: string; before: unknown; after: unknown};

const HEADER_NAMES = new Set([
  'record',
  'unknownType',
  ...Object.keys(headerSchema.shape),
]);

/** For each record type, the fields behind each key prefix. */
const LAYOUTS = mapRegistries(fields => {
  const layouts = new Map<string, Layout>();
  for (const [name, field] of Object.entries(fields)) {
    const prefix = field.mergeGroup ?? name;
    layouts.set(prefix, {
      field,
      names: [...(layouts.get(prefix)?.names ?? []), name],
    });
  }
  return layouts;
});

const getMemberKey = (member: string | Tag) =>
  typeof member === 'string' ? member : getTagKey(member);

/** "tags/keyword:a/b" gives "tags" and "keyword:a/b". */
export function splitKey(key: string): [prefix: string, memberKey: string] {
  const [prefix = '', ...rest] = key.split('/');
  return [prefix, rest.join('/')];
}

/** Undefined for a field of a newer release. */
export function getKeyField(type: RecordType, key: string): Field | undefined {
  return LAYOUTS[type].get(splitKey(key)[0])?.field;
}

/** The registers that hold the fields called `names`, which default to all. */
export function readRegisters(
  record: ArchiveRecord,
  names = Object.keys(record),
): Registers {
  const fields: FieldRegistry = RECORD_FIELDS[record.record];
  const registers: Registers = new Map();
  for (const name of names) {
    const {merge, mergeGroup} = fields[name] ?? {};
    const value = (record as Properties)[name];
    if (HEADER_NAMES.has(name) || merge === 'derived') continue;
    if (merge === 'members') {
      for (const member of value as (string | Tag)[]) {
        registers.set(`${name}/${getMemberKey(member)}`, member);
      }
    } else if (merge === 'entries') {
      for (const [id, entry] of Object.entries(value as Properties)) {
        registers.set(`${name}/${id}`, entry);
      }
    } else if (mergeGroup === undefined) {
      registers.set(name, value);
    } else if (!registers.has(mergeGroup)) {
      const groupNames = LAYOUTS[record.record].get(mergeGroup)?.names ?? [];
      registers.set(mergeGroup, pick(record, groupNames));
    }
  }
  return registers;
}

function setProperty(target: Properties, name: string, value: unknown) {
  if (value === undefined) delete target[name];
  else target[name] = value;
  return target;
}

/** A copy of `record` with the given register values. */
export function writeRegisters<Value extends ArchiveRecord>(
  record: Value,
  registers: {key: string; value?: unknown}[],
): Value {
  const result: Properties = {...record};
  for (const {key, value} of registers) {
    const [name, memberKey] = splitKey(key);
    const {merge, mergeGroup} = getKeyField(record.record, key) ?? {};
    if (merge === 'members') {
      const others = (result[name] as (string | Tag)[]).filter(
        member => getMemberKey(member) !== memberKey,
      );
      result[name] = value === undefined ? others : [...others, value];
    } else if (merge === 'entries') {
      result[name] = setProperty(
        {...(result[name] as Properties)},
        memberKey,
        value,
      );
    } else if (mergeGroup === undefined) {
      setProperty(result, key, value);
    } else {
      Object.assign(result, value);
    }
  }
  return deriveFields(result as Value);
}

/** The registers that differ between two versions of one record. */
export function diffRegisters(
  previous: ArchiveRecord,
  next: ArchiveRecord,
): RegisterChange[] {
  const names = Object.keys(next).filter(
    name => (previous as Properties)[name] !== (next as Properties)[name],
  );
  const before = readRegisters(previous, names);
  const after = readRegisters(next, names);
  return [...new Set([...before.keys(), ...after.keys()])]
    .map(key => ({key, before: before.get(key), after: after.get(key)}))
    .filter(change => !isEqual(change.before, change.after));
}

/** True for a value that says nothing: empty, off, or an estimated date. */
export function isBlankValue(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return !value;
  if ('isDateEstimated' in value) return value.isDateEstimated === true;
  return !Object.values(value).some(Boolean);
}
