import compact from 'lodash/compact';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useItem} from '@/hooks/useItem';
import {
  selectEmptyFields,
  SUGGESTED_FIELDS,
  type FieldValues,
  type SuggestedField,
  type Suggestions,
} from '@/services/ocr/suggestions';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useUndoableEdit} from './useUndoableEdit';

export type FieldFilling = ReturnType<typeof useFieldFilling>;

/** Writes suggestions to an item, only ever in answer to a tap. */
export function useFieldFilling(itemId: string, {options, best}: Suggestions) {
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const item = useItem(itemId);
  const saveEdit = useUndoableEdit(itemId);
  const shotCount = useQuickFileStore(({run}) =>
    run?.keptId === itemId ? run.shotIds.length + 1 : 1,
  );
  const fields = SUGGESTED_FIELDS.filter(isFieldEnabled);
  const differingFields = fields.filter(
    field => item && best[field] !== undefined && item[field] !== best[field],
  );

  function saveValues(values: FieldValues) {
    // A value that has a chip is one tap away. Any other needs an Undo.
    const lostValues = compact(
      fields
        .filter(field => field in values)
        .filter(field =>
          options[field].every(option => option !== item?.[field]),
        )
        .map(field => item?.[field]),
    );
    saveEdit(
      'year' in values ? {...values, yearEnd: null} : values,
      lostValues.length > 0
        ? `Replaced “${lostValues.join(' · ')}”`
        : undefined,
    );
  }

  return {
    fields,
    thumbName: item?.thumbName ?? null,
    /** More than 1 for the kept shot of a run, whose edits reach every shot. */
    shotCount,
    /** What `fillEmptyFields` would write. */
    pendingValues: item
      ? Object.values(selectEmptyFields(item, best, enabledFields))
      : [],
    /** What `replaceFields` would overwrite. */
    differingValues: compact(differingFields.map(field => item?.[field])),
    /** With the field's current value, which may be a typed one or a picked line. */
    listOptions: (field: SuggestedField) =>
      compact(uniq([...options[field], item?.[field]])),
    hasValue: (field: SuggestedField, value: string | number) =>
      item?.[field] === value,
    fillField: (field: SuggestedField, value: string | number) => {
      if (item?.[field] !== value) saveValues({[field]: value});
    },
    fillEmptyFields: () =>
      saveEdit(current => selectEmptyFields(current, best, enabledFields)),
    replaceFields: () => saveValues(pick(best, differingFields)),
  };
}
