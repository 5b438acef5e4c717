/** Reverts the fields that an edit changed, and keeps every later change. */

import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import {runInBatches} from '@/services/database/batches';
import {getTagKey} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';
import type {JobOptions} from '@/utils/cancellation';

// The filing fields depend on each other, so they revert together or not at all.
const FIELD_GROUPS: (keyof Item)[][] = [
  ['type', 'category', 'value', 'room'],
  ['tags'],
  ['rating'],
  ['favourite'],
  ['title'],
  ['author'],
  ['year'],
  ['placeName'],
  ['projectId'],
  ['deletedAt'],
];

type FieldChange = {before: Partial<Item>; after: Partial<Item>};

export type UndoEntry = {itemId: string; fieldChanges: FieldChange[]};

export function createUndoEntry(before: Item, after: Item): UndoEntry {
  const changedGroups = FIELD_GROUPS.filter(fields =>
    fields.some(field => !isEqual(before[field], after[field])),
  );
  return {
    itemId: after.id,
    fieldChanges: changedGroups.map(fields => ({
      before: pick(before, fields),
      after: pick(after, fields),
    })),
  };
}

function revertTags(current: Tag[], before: Tag[], after: Tag[]): Tag[] {
  const addedTags = differenceBy(after, before, getTagKey);
  const removedTags = differenceBy(before, after, getTagKey);
  return [...differenceBy(current, addedTags, getTagKey), ...removedTags];
}

function revertFieldChange(item: Item, {before, after}: FieldChange): Item {
  const isUnchangedSince = isEqual(pick(item, Object.keys(after)), after);
  if (isUnchangedSince) return {...item, ...before};
  if (before.tags && after.tags) {
    return {...item, tags: revertTags(item.tags, before.tags, after.tags)};
  }
  return item;
}

export function undoEdits(
  archive: Archive,
  entries: UndoEntry[],
  options?: JobOptions,
): Promise<void> {
  const entriesById = keyBy(entries, 'itemId');
  const revertItem = (item: Item) =>
    entriesById[item.id]?.fieldChanges.reduce(revertFieldChange, item) ?? item;
  return runInBatches(
    Object.keys(entriesById),
    ids => updateItems(archive, ids, revertItem),
    options,
  );
}
