/** Merges two versions of a record, one register at a time. */

import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import stringify from 'safe-stable-stringify';

import {
  DEFAULT_STAMP_KEY,
  getStamp,
  STAMP_RANKS,
  type RegisterEdit,
} from '@/services/records/header';
import type {ArchiveRecord} from '@/services/records/records';
import {
  isBlankValue,
  readRegisters,
  writeRegisters,
} from '@/services/records/registers';
import {
  includesEdit,
  includesVector,
  mergeVectors,
} from '@/services/records/versionVectors';

/** The first of these that differs decides between two edits of one register. */
const PRECEDENCE: ((edit: RegisterEdit) => number | string)[] = [
  ({stamp}) => STAMP_RANKS.indexOf(stamp.rank),
  ({stamp}) => (stamp.rank === 'user' ? stamp.at : 0),
  ({stamp}) => stamp.editor ?? '',
  ({stamp}) => stamp.revision ?? 0,
  // One file can be imported with its sidecar on one device only.
  ({value}) => Number(!isBlankValue(value)),
  ({stamp}) => stamp.at,
  ({value}) => stringify(value) ?? '',
];

/** Sorts the winner first. The order is total, so every device agrees. */
function compareEdits(a: RegisterEdit, b: RegisterEdit): number {
  const getCriterion = PRECEDENCE.find(getValue => getValue(a) !== getValue(b));
  if (!getCriterion) return 0;
  return getCriterion(a) > getCriterion(b) ? -1 : 1;
}

const isSameEdit = (a: RegisterEdit, b: RegisterEdit) =>
  a.stamp.editor === b.stamp.editor && a.stamp.at === b.stamp.at;

function indexVersion(record: ArchiveRecord) {
  const registers = readRegisters(record);
  const replacedByKey = new Map(
    Object.entries(groupBy(record.replaced, 'key')),
  );
  const listEdits = (key: string): RegisterEdit[] => [
    {key, stamp: getStamp(record, key), value: registers.get(key)},
    ...(replacedByKey.get(key) ?? []),
  ];
  return {
    keys: [
      ...registers.keys(),
      ...Object.keys(record.stamps),
      ...replacedByKey.keys(),
    ],
    listEdits,
    /** True for an edit that this version has seen, and overwritten or discarded. */
    hasDropped: (edit: RegisterEdit, editor: string) =>
      includesEdit(record.versionVector, editor, edit.stamp.at) &&
      !listEdits(edit.key).some(other => isSameEdit(other, edit)),
  };
}

/**
 * Commutative, associative and idempotent. A result that is `deleted` still has
 * its content, which the caller erases with `createTombstone`.
 */
export function mergeVersions<Value extends ArchiveRecord>(
  a: Value,
  b: Value,
): Value {
  const versions = [indexVersion(a), indexVersion(b)];
  function isConcurrentUserEdit(edit: RegisterEdit) {
    const {editor} = edit.stamp;
    return (
      editor && !versions.some(version => version.hasDropped(edit, editor))
    );
  }

  const winners: RegisterEdit[] = [];
  const replaced: RegisterEdit[] = [];
  for (const key of [...new Set(versions.flatMap(({keys}) => keys))].sort()) {
    const edits = versions.flatMap(version => version.listEdits(key));
    const rankedEdits = uniqWith(edits.sort(compareEdits), isSameEdit);
    winners.push(...rankedEdits.slice(0, 1));
    replaced.push(...rankedEdits.slice(1).filter(isConcurrentUserEdit));
  }

  const defaultEdit = winners.find(({key}) => key === DEFAULT_STAMP_KEY);
  const stampedEdits = winners.filter(
    edit => edit === defaultEdit || !isEqual(edit.stamp, defaultEdit?.stamp),
  );
  const versionVector = mergeVectors(a.versionVector, b.versionVector);
  const purgedVector =
    (a.purgedVector ?? b.purgedVector) &&
    mergeVectors(a.purgedVector, b.purgedVector);
  return {
    ...writeRegisters(
      a,
      winners.filter(edit => edit !== defaultEdit),
    ),
    updatedAt: new Date(
      Math.max(...stampedEdits.map(({stamp}) => stamp.at)),
    ).toISOString(),
    stamps: Object.fromEntries(
      stampedEdits.map(({key, stamp}) => [key, stamp]),
    ),
    versionVector,
    purgedVector,
    deleted:
      purgedVector !== null && includesVector(purgedVector, versionVector),
    replaced,
  };
}
