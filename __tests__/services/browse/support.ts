import {OPTIONAL_FIELDS} from '@/constants/fields';
import {TERMS} from '@/constants/vocabulary';
import {commitChanges} from '@/services/archive/commitChanges';
import {getSettings} from '@/services/archive/settingsRecord';
import {FIELD_ROOTS} from '@/services/browse/referenceNodes';

export const ALL_NODE_IDS = [...FIELD_ROOTS, ...TERMS.map(term => term.id)];

/** Switches `fields` off, and every other field on. */
export function setDisabledFields(archive, fields: string[]) {
  return commitChanges(archive, 'user', async tx => {
    const previous = await getSettings(tx);
    const enabledFields = OPTIONAL_FIELDS.filter(
      field => !fields.includes(field),
    );
    return [{previous, next: {...previous, enabledFields}}];
  });
}
