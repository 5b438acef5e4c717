import {OPTIONAL_FIELDS} from '@/constants/fields';
import {TERMS} from '@/constants/vocabulary';
import {FIELD_ROOTS} from '@/services/browse/referenceNodes';
import {setFieldEnabled} from '@/services/editing/fieldSwitches';

export const ALL_NODE_IDS = [...FIELD_ROOTS, ...TERMS.map(term => term.id)];

/** Switches `fields` off, and every other field on. */
export async function setDisabledFields(archive, fields: string[]) {
  for (const field of OPTIONAL_FIELDS) {
    await setFieldEnabled(archive, field, !fields.includes(field));
  }
}
