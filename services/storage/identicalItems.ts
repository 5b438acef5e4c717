/** Release 1.0.0 made two references of a photo that two devices imported. */

import groupBy from 'lodash/groupBy';
import mapKeys from 'lodash/mapKeys';
import sortBy from 'lodash/sortBy';
import stringify from 'safe-stable-stringify';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {findLabelItems, findSameContentItems} from '@/services/archive/items';
import {runInBatches} from '@/services/database/batches';
import type {Database} from '@/services/database/database';
import {findRecords, getRecords} from '@/services/database/recordRows';
import {
  isActiveRecord,
  type Board,
  type Item,
  type Project,
  type RecordChange,
} from '@/services/records/records';
import type {JobOptions} from '@/utils/cancellation';

import {combineItems} from './combineItems';

/** Groups of ids, each with the reference that was added first at its head. */
export async function listIdenticalItems(
  {db}: Archive,
  excludedIds: string[],
): Promise<string[][]> {
  const excluded = new Set(excludedIds);
  const items = (await findSameContentItems(db)).filter(
    ({id}) => !excluded.has(id),
  );
  const groups = groupBy(sortBy(items, 'importedAt', 'id'), item =>
    stringify([item.contentHash, item.look, item.edits]),
  );
  return Object.values(groups)
    .filter(group => group.length > 1)
    .map(group => group.map(({id}) => id));
}

function replaceItemIds(
  record: Item | Project | Board,
  getKeptId: (id: string) => string,
) {
  if (record.record === 'item')
    return {
      ...record,
      labelForId: record.labelForId && getKeptId(record.labelForId),
    };
  if (record.record === 'project')
    return {
      ...record,
      coverItemId: record.coverItemId && getKeptId(record.coverItemId),
    };
  const replaceKeys = <Value>(values: Record<string, Value>) =>
    mapKeys(values, (_, id) => getKeptId(id));
  return {
    ...record,
    itemIds: record.itemIds.map(getKeptId),
    largeIds: record.largeIds.map(getKeptId),
    wholeIds: record.wholeIds.map(getKeptId),
    platePositions: replaceKeys(record.platePositions),
    cropPositions: replaceKeys(record.cropPositions),
    captions: replaceKeys(record.captions),
  };
}

/** Points Boards, covers and labels at the references that stay. */
async function prepareRelinks(tx: Database, groups: string[][]) {
  const keptIds = new Map(
    groups.flatMap(([keptId, ...ids]) => ids.map(id => [id, keptId] as const)),
  );
  const records = [
    ...(await findLabelItems(tx, [...keptIds.keys()])),
    ...(await findRecords(tx, 'project')),
    ...(await findRecords(tx, 'board')),
  ];
  return records
    .filter(({deleted}) => !deleted)
    .map(previous => ({
      previous,
      next: replaceItemIds(previous, id => keptIds.get(id) ?? id),
    }));
}

/**
 * The first reference of each group takes everything that is said of the
 * others, which move to Recently deleted. Returns how many moved.
 */
export async function mergeIdenticalItems(
  archive: Archive,
  groups: string[][],
  options?: JobOptions,
): Promise<number> {
  const deletedAt = getTimestamp(archive);
  let movedCount = 0;

  async function prepareMerges(tx: Database, batch: string[][]) {
    const changes: RecordChange<Item>[] = [];
    for (const ids of batch) {
      const items = await getRecords(tx, 'item', ids);
      const [kept, ...copies] = items.filter(isActiveRecord);
      if (!kept) continue;
      changes.push(
        {previous: kept, next: copies.reduce(combineItems, kept)},
        ...copies.map(previous => ({previous, next: {...previous, deletedAt}})),
      );
      movedCount += copies.length;
    }
    return changes;
  }

  async function mergeBatch(batch: string[][]) {
    await commitChanges(archive, 'user', tx => prepareRelinks(tx, batch));
    await commitChanges(archive, 'user', tx => prepareMerges(tx, batch));
  }
  await runInBatches(groups, mergeBatch, options);
  return movedCount;
}
