import {OPTIONAL_FIELDS} from '@/constants/fields';
import {TERMS} from '@/constants/vocabulary';
import {FIELD_ROOTS} from '@/services/browse/referenceNodes';
import {insertRows} from '@/services/database/bulkSql';
import {pictureAnalyses} from '@/services/database/schema/analysis';
import {setFieldEnabled} from '@/services/editing/fieldSwitches';

export const ALL_NODE_IDS = [...FIELD_ROOTS, ...TERMS.map(term => term.id)];

/** Switches `fields` off, and every other field on. */
export async function setDisabledFields(archive, fields: string[]) {
  for (const field of OPTIONAL_FIELDS) {
    await setFieldEnabled(archive, field, !fields.includes(field));
  }
}

/** Stores `colours` as the analysis of each item's picture. */
export function setColours({db}, itemIds: string[], colours: string[]) {
  const analysis = {thumbName: '', version: 0, colours, isDrawing: false};
  return insertRows(
    db,
    pictureAnalyses,
    itemIds.map(itemId => ({itemId, ...analysis})),
  );
}
