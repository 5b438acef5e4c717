import union from 'lodash/union';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {getItems} from '@/services/archive/items';
import {getLabelLines} from '@/services/archive/labelText';
import {getRecords} from '@/services/database/recordRows';
import {isActiveRecord, type Item} from '@/services/records/records';
import {listItemIds} from '@/services/search/timeline';

const CANDIDATES_PER_SIDE = 12;

/** Files a photo as Graphic › Label, linked to the item that it describes. */
export function getLabelFields(subjectId: string): Partial<Item> {
  return {type: 'graphic', category: 'graphic.label', labelForId: subjectId};
}

/** The items captured just before and just after a label, nearest first. */
export async function listSubjectCandidates(archive: Archive, labelId: string) {
  const ids = await listItemIds(archive, {});
  const index = ids.indexOf(labelId);
  const earlierIds = ids.slice(index + 1, index + 1 + CANDIDATES_PER_SIDE);
  const laterIds = ids.slice(0, index).slice(-CANDIDATES_PER_SIDE).reverse();
  return {
    earlier: await getItems(archive, earlierIds),
    later: await getItems(archive, laterIds),
  };
}

/** Replaces the item's own text, keeping that of the labels that describe it. */
export async function storeRecognisedText(
  archive: Archive,
  itemId: string,
  lines: string[],
): Promise<void> {
  await commitChanges(archive, 'background', async tx => {
    const [previous] = await getRecords(tx, 'item', [itemId]);
    if (!previous || !isActiveRecord(previous)) return [];
    const labelLines = (await getLabelLines(tx, [itemId])).get(itemId);
    const recognisedText = union(lines, labelLines).join('\n');
    return [{previous, next: {...previous, recognisedText}}];
  });
}
