/** A label's text is stored on its subject too, so that search finds both. */

import {eq} from 'drizzle-orm';
import union from 'lodash/union';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {findRecords, getRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {
  isActiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';

/** Files a photo as Graphic › Label, linked to the item that it describes. */
export function getLabelFields(subjectId: string): Partial<Item> {
  return {type: 'graphic', category: 'graphic.label', labelForId: subjectId};
}

function listStoredLines(item: Item): string[] {
  return item.recognisedText?.split('\n') ?? [];
}

function buildTextChange(previous: Item, lines: string[]): RecordChange<Item> {
  return {previous, next: {...previous, recognisedText: lines.join('\n')}};
}

/** Replaces the item's own text, keeping that of the labels that describe it. */
export async function storeRecognisedText(
  archive: Archive,
  itemId: string,
  lines: string[],
): Promise<void> {
  await commitChanges(archive, 'background', async tx => {
    const [item] = await getRecords(tx, 'item', [itemId]);
    if (!item || !isActiveRecord(item)) return [];
    const labels = await findRecords(tx, 'item', eq(items.labelForId, itemId));
    const subjectIds = item.labelForId ? [item.labelForId] : [];
    const subjects = await getRecords(tx, 'item', subjectIds);
    return [
      buildTextChange(item, union(lines, labels.flatMap(listStoredLines))),
      ...subjects
        .filter(isActiveRecord)
        .map(subject =>
          buildTextChange(subject, union(listStoredLines(subject), lines)),
        ),
    ];
  });
}
