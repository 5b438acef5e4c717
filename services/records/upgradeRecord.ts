/** The one way in for a record of any format that was written elsewhere. */

import difference from 'lodash/difference';
import {z} from 'zod';

import {DEFAULT_STAMP_KEY, headerSchema, RECORD_VERSION} from './header';
import {deriveFields, normalizeRecord} from './normalizeRecord';
import {
  assertValidRecord,
  createBlankRecord,
  RECORD_TYPES,
  type ArchiveRecord,
} from './records';
import {createTombstone} from './tombstone';

/** All format 1 versions count as one editor's, so a later one replaces an earlier. */
export const FORMAT_1_EDITOR = 'format1';

const FORMAT_1_SWITCHES =
  'room materials concepts rating favourite keywords title author year project place note'.split(
    ' ',
  );

const envelopeSchema = headerSchema
  .pick({version: true, id: true, updatedAt: true})
  .extend({record: z.string().min(1)});

const versionSchema = headerSchema.pick({version: true});

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`version ${version} is higher than ${RECORD_VERSION}`);
  }
}

type Format1Fields = {
  basedOn?: unknown;
  mergedIntoId?: unknown;
  projectId?: string | null;
  enabledFields?: string[];
};

function convertFields(source: ArchiveRecord & Format1Fields): ArchiveRecord {
  const {basedOn, mergedIntoId, projectId, enabledFields, ...record} = source;
  if (record.record === 'settings') {
    const disabledFields = difference(
      FORMAT_1_SWITCHES,
      enabledFields ?? FORMAT_1_SWITCHES,
    );
    return {...record, disabledFields};
  }
  if (record.record !== 'item') return record;
  return {
    ...record,
    projectIds: projectId ? [projectId] : [],
    edits: record.edits && {...record.edits, horizon: 0},
  };
}

/** A format 1 record counts as a user's edit of every field at its `updatedAt`. */
function convertFormat1(source: ArchiveRecord): ArchiveRecord {
  const at = Date.parse(source.updatedAt);
  const record: ArchiveRecord = {
    ...convertFields(source),
    version: RECORD_VERSION,
    updatedAt: new Date(at).toISOString(),
    stamps: {[DEFAULT_STAMP_KEY]: {rank: 'user', at, editor: FORMAT_1_EDITOR}},
    versionVector: {[FORMAT_1_EDITOR]: at},
  };
  assertValidRecord(record);
  return record.deleted ? createTombstone(record) : normalizeRecord(record);
}

/**
 * A missing field takes its default, and an unknown one is kept. Throws a
 * `NewerFormatError`, or a ZodError for an invalid record.
 */
export function upgradeRecord(input: unknown): ArchiveRecord {
  const {version} = versionSchema.parse(input);
  if (version > RECORD_VERSION) throw new NewerFormatError(version);

  const {record: typeName, id} = envelopeSchema.parse(input);
  const type = RECORD_TYPES.find(name => name === typeName);
  const record: ArchiveRecord = createBlankRecord(type ?? 'unknown', id);
  Object.assign(
    record,
    input,
    !type && {record: 'unknown', unknownType: typeName},
  );
  if (version === 1) return convertFormat1(record);
  assertValidRecord(record);
  return deriveFields(record);
}
