import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import {runAction, showToast} from '@/hooks/feedback';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useItem} from '@/hooks/useItem';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {
  selectEmptyFields,
  SUGGESTED_FIELDS,
  type SuggestedField,
  type Suggestions,
} from '@/services/ocr/suggestions';
import type {Item} from '@/services/records/records';

const ERROR_TITLE = 'That was not saved';

/** Writes suggestions to an item, only ever in answer to a tap. */
export function useFieldFilling(itemId: string, {options, best}: Suggestions) {
  const {archive} = useServices();
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const item = useItem(itemId);
  const saveItem = (patch: Patch<Item>) =>
    updateItems(archive, [itemId], patch);

  async function saveField(field: SuggestedField, value: string | number) {
    const [change] = await saveItem({[field]: value});
    const replacedValue = change?.previous?.[field];
    // A value that has a chip is one tap away. A typed one needs an Undo.
    if (
      !replacedValue ||
      options[field].some(option => option === replacedValue)
    )
      return;
    showToast(`Replaced “${replacedValue}”`, {
      label: 'Undo',
      onPress: () =>
        runAction(ERROR_TITLE, () => saveItem({[field]: replacedValue})),
    });
  }

  return {
    fields: SUGGESTED_FIELDS.filter(isFieldEnabled),
    /** What `fillEmptyFields` would write. */
    pendingValues: item
      ? Object.values(selectEmptyFields(item, best, enabledFields))
      : [],
    /** With the field's current value, which may be a typed one or a picked line. */
    listOptions: (field: SuggestedField) =>
      compact(uniq([...options[field], item?.[field]])),
    hasValue: (field: SuggestedField, value: string | number) =>
      item?.[field] === value,
    fillField: (field: SuggestedField, value: string | number) =>
      runAction(ERROR_TITLE, () => saveField(field, value)),
    fillEmptyFields: () =>
      runAction(ERROR_TITLE, () =>
        saveItem(current => selectEmptyFields(current, best, enabledFields)),
      ),
  };
}
