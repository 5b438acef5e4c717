import union from 'lodash/union';
import without from 'lodash/without';

import type {OptionalField} from '@/constants/fields';
import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {getSettings} from '@/services/database/settingsRecord';

/** Items keep their values for a field that is switched off. */
export async function setFieldEnabled(
  archive: Archive,
  field: OptionalField,
  isEnabled: boolean,
): Promise<void> {
  await commitChanges(archive, 'user', async tx => {
    const previous = await getSettings(tx);
    const disabledFields = isEnabled
      ? without(previous.disabledFields, field)
      : union(previous.disabledFields, [field]);
    return [{previous, next: {...previous, disabledFields}}];
  });
}
