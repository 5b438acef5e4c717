/** Gives an edit the stamps that `mergeVersions` decides by. */

import {TRASH_GROUP} from '@/services/records/field';
import {
  createRecordHeader,
  DEFAULT_STAMP_KEY,
  getStamp,
  type RecordHeader,
  type Stamp,
} from '@/services/records/header';
import type {ArchiveRecord, RecordChange} from '@/services/records/records';
import {diffRegisters} from '@/services/records/registers';

import {listReplacedEdits} from './replacedEdits';

export type EditOrigin = 'user' | 'background';
export type EditContext = {origin: EditOrigin; editor: string; nowMs: number};

/** Later than every edit in `previous`, so a wrong clock cannot block an edit. */
function createUserStamp(
  previous: RecordHeader,
  {editor, nowMs}: EditContext,
): Stamp {
  const latestMs = Math.max(
    Date.parse(previous.updatedAt),
    ...Object.values(previous.versionVector),
  );
  return {rank: 'user', at: Math.max(nowMs, latestMs + 1), editor};
}

function addUserEdit(
  previous: RecordHeader,
  keys: string[],
  context: EditContext,
) {
  const stamp = createUserStamp(previous, context);
  return {
    updatedAt: new Date(stamp.at).toISOString(),
    stamps: {
      ...previous.stamps,
      ...Object.fromEntries(keys.map(key => [key, stamp])),
    },
    versionVector: {...previous.versionVector, [context.editor]: stamp.at},
  };
}

/** Background work revises the stamp that it finds, so it beats no other edit. */
function reviseStamps(previous: RecordHeader, keys: string[]) {
  const stamps = {...previous.stamps};
  for (const key of keys) {
    const stamp = getStamp(previous, key);
    stamps[key] = {...stamp, revision: (stamp.revision ?? 0) + 1};
  }
  return stamps;
}

/** Over a `tombstone`, creating is also an edit that leaves the trash. */
function createFirstHeader(
  id: string,
  tombstone: RecordHeader | null,
  context: EditContext,
) {
  const header = createRecordHeader(id);
  const edit = addUserEdit(
    tombstone ?? header,
    tombstone ? [TRASH_GROUP] : [],
    context,
  );
  const stamp: Stamp = {
    rank: context.origin === 'user' ? 'initial' : 'none',
    at: Date.parse(edit.updatedAt),
  };
  return {
    ...header,
    ...edit,
    stamps: {...edit.stamps, [DEFAULT_STAMP_KEY]: stamp},
    versionVector: {[context.editor]: stamp.at},
    purgedVector: tombstone?.purgedVector ?? null,
  };
}

/** A purge erased the editor's earlier edits, so later ones must not claim them. */
function getUnpurgedEditor(
  previous: RecordHeader | null,
  editor: string,
): string {
  return previous?.purgedVector?.[editor] === undefined
    ? editor
    : getUnpurgedEditor(previous, `${editor}+`);
}

/** Null when `next` changes no register. */
export function stampRecord<Value extends ArchiveRecord>(
  {previous, next}: RecordChange<Value>,
  {editor, ...options}: EditContext,
): Value | null {
  const context = {...options, editor: getUnpurgedEditor(previous, editor)};
  if (previous === null || previous.deleted) {
    return {...next, ...createFirstHeader(next.id, previous, context)};
  }
  const keys = diffRegisters(previous, next).map(({key}) => key);
  if (keys.length === 0) {
    return next.replaced.length < previous.replaced.length ? next : null;
  }
  if (context.origin === 'background') {
    return {...next, stamps: reviseStamps(previous, keys)};
  }

  // A losing edit that agreed with the old value is overwritten along with it.
  const listedEdits = listReplacedEdits(previous);
  return {
    ...next,
    ...addUserEdit(previous, keys, context),
    replaced: next.replaced.filter(
      edit => !keys.includes(edit.key) || listedEdits.includes(edit),
    ),
  };
}
