import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';

/** Files a shot as Graphic › Label and links it to the item it describes. */
export async function fileAsLabel(
  archive: Archive,
  labelItemId: string,
  subjectItemId: string,
): Promise<void> {
  await updateItems(archive, [labelItemId], {
    type: 'graphic',
    category: 'graphic.label',
    labelForId: subjectItemId,
  });
}
