/** Release 1.0.0 kept edits and conflicts in tables. They move into records. */

import max from 'lodash/max';

import {mergeVersions} from '@/services/merge/mergeVersions';
import {TRASH_GROUP} from '@/services/records/field';
import {DEFAULT_STAMP_KEY} from '@/services/records/header';
import type {ArchiveRecord} from '@/services/records/records';
import {
  readRegisters,
  splitKey,
  writeRegisters,
} from '@/services/records/registers';
import {FORMAT_1_EDITOR, upgradeRecord} from '@/services/records/upgradeRecord';

export type Format1Edit = {fields: string[]; editedAt: string};
export type Format1Conflict = {fields: string[]; lostVersion: unknown};

type Format1History = {
  edits?: Format1Edit[];
  conflicts?: Format1Conflict[];
  /** Of the record's versions in the sync folder. */
  fileNames?: string[];
};

/** The names that 1.0.0 had for registers, where they differ. */
const FORMAT_1_FIELDS: Record<string, string> = {
  years: 'year',
  projectIds: 'project',
  placeName: 'place',
  labelForId: 'labelLink',
  coverItemId: 'cover',
  platePositions: 'order',
};

function getFormat1Field(key: string): string {
  const [name, memberKey] = splitKey(key);
  if (name === 'tags') return memberKey.slice(0, memberKey.indexOf(':'));
  if (name === 'itemIds') return `photo:${memberKey}`;
  return FORMAT_1_FIELDS[name] ?? name;
}

function listKeys(versions: ArchiveRecord[], fields: string[]): string[] {
  return versions
    .flatMap(version => [...readRegisters(version).keys()])
    .filter(key => fields.includes(getFormat1Field(key)));
}

/** `record`, as if `editor` had set `keys` to their values in `source`. */
function replayEdit(
  record: ArchiveRecord,
  source: ArchiveRecord,
  keys: string[],
  {editor, at}: {editor: string; at: number},
): ArchiveRecord {
  const registers = readRegisters(source);
  const stamp = {rank: 'user', at, editor} as const;
  return {
    ...writeRegisters(
      record,
      keys.map(key => ({key, value: registers.get(key)})),
    ),
    stamps: {
      ...record.stamps,
      ...Object.fromEntries(keys.map(key => [key, stamp])),
    },
    versionVector: {...record.versionVector, [editor]: at},
  };
}

/** With unsent edits, the other fields are only as new as the last sent version. */
function backdateUneditedFields(
  record: ArchiveRecord,
  edits: Format1Edit[],
  fileNames: string[],
): ArchiveRecord {
  const sentMs = max(fileNames.map(name => Number(name.split('.')[2])));
  if (!sentMs || edits.every(edit => Date.parse(edit.editedAt) <= sentMs))
    return record;
  const stamp = {
    rank: 'user',
    at: sentMs + 1,
    editor: FORMAT_1_EDITOR,
  } as const;
  return {
    ...record,
    stamps: {[DEFAULT_STAMP_KEY]: stamp},
    versionVector: {[stamp.editor]: stamp.at},
  };
}

/**
 * The fields that were edited on this device get stamps of their own, so that
 * a later format 1 version from another device cannot drop them unlisted.
 */
export function addFormat1Edits(
  stored: ArchiveRecord,
  editor: string,
  {edits = [], conflicts = [], fileNames = []}: Format1History,
): ArchiveRecord {
  if (stored.deleted || edits.length + conflicts.length === 0) return stored;
  const record = backdateUneditedFields(stored, edits, fileNames);
  const at = Date.parse(record.updatedAt);
  // A move to or from the trash was stored as an edit of no field.
  const editedFields = edits.flatMap(({fields}) =>
    fields.length > 0 ? fields : [TRASH_GROUP],
  );
  const losses = conflicts.map(({fields, lostVersion}) => {
    const version = upgradeRecord(lostVersion);
    return {version, keys: listKeys([record, version], fields)};
  });
  const keys = [
    ...listKeys([record], editedFields),
    ...losses.flatMap(loss => loss.keys),
  ];

  return losses
    .map((loss, index) =>
      replayEdit(record, loss.version, loss.keys, {
        editor: `${editor}-${index}`,
        at: Math.min(Date.parse(loss.version.updatedAt), at - 1),
      }),
    )
    .reduce(mergeVersions, replayEdit(record, record, keys, {editor, at}));
}
