/** A file that the archive has already can still restore, repair or complete its item. */

import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import type {Item, RecordChange} from '@/services/records/records';
import {diffRegisters} from '@/services/records/registers';

import type {ImportedDate} from './inspectFile';
import {fillMissingFields} from './missingFields';
import {REASONS, type ImportOutcome} from './outcomes';

/** A change to these alone is not worth reporting. */
const BOOKKEEPING_KEYS = [
  'importedName',
  'importedFolder',
  'importedPlaces',
  'originId',
];

export type Duplicate = {
  itemId: string;
  fields: Partial<Item>;
  date: ImportedDate;
  isRepaired?: boolean;
};

type DuplicateOutcome = Omit<ImportOutcome, 'name'>;

function describeChange({
  previous,
  next,
}: RecordChange<Item>): DuplicateOutcome | undefined {
  if (!previous) return undefined;
  const changes = diffRegisters(previous, next);
  const edits = [{itemId: next.id, changes}];
  if (previous.deletedAt)
    return {status: 'restored', reason: REASONS.restored, edits};
  const isVisible = changes.some(({key}) => !BOOKKEEPING_KEYS.includes(key));
  return isVisible
    ? {status: 'updated', reason: REASONS.updated, edits}
    : undefined;
}

/** Applies `duplicates` in one transaction, and returns the outcome of each. */
export async function applyDuplicates(
  archive: Archive,
  duplicates: Duplicate[],
): Promise<DuplicateOutcome[]> {
  if (duplicates.length === 0) return [];
  const groups = groupBy(duplicates, 'itemId');
  const changes = await updateItems(archive, Object.keys(groups), stored =>
    (groups[stored.id] ?? []).reduce<Item>(
      (item, {fields, date}) => ({
        ...item,
        ...fillMissingFields(item, fields, date),
      }),
      {...stored, deletedAt: null},
    ),
  );
  const changesById = keyBy(changes, change => change.next.id);

  return duplicates.map(duplicate => {
    const {itemId, isRepaired} = duplicate;
    const change =
      groups[itemId]?.[0] === duplicate ? changesById[itemId] : undefined;
    const outcome = change && describeChange(change);
    if (isRepaired && outcome?.status !== 'restored') {
      return {...outcome, status: 'repaired', reason: REASONS.repaired};
    }
    return outcome ?? {status: 'skipped', reason: REASONS.duplicate};
  });
}
