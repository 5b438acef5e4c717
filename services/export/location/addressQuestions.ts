import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {getItems} from '@/services/archive/items';
import {runInBatches} from '@/services/database/batches';
import {foldText} from '@/utils/foldText';

import {getExportPolicy, keepsLocation, type Selection} from '../exportPolicy';
import {createTextFilter, toSharedItem} from './sharedItem';

/** The texts of `selection` and of `otherTexts` that the user must decide on. */
export async function listUnansweredTexts(
  archive: Archive,
  selection: Selection,
  otherTexts: string[] = [],
  signal?: AbortSignal,
): Promise<string[]> {
  const policy = await getExportPolicy(archive, selection);
  if (keepsLocation(policy)) return [];

  // A dry run of the rule itself, so that the list cannot differ from it.
  const texts = new Set<string>();
  const dryRun = {
    ...policy,
    isApproved: (text: string) => void texts.add(text),
  };
  otherTexts.forEach(createTextFilter(dryRun));
  await runInBatches(
    selection.itemIds,
    async ids => {
      for (const item of await getItems(archive, ids))
        toSharedItem(item, dryRun);
    },
    {signal},
  );
  return uniqBy([...texts], foldText).filter(
    text => policy.isApproved?.(text) === undefined,
  );
}
