import type {OptionalField} from '@/constants/fields';
import {listEnabledFields} from '@/services/database/settingsRecord';

import {useArchiveQuery} from './useArchiveQuery';

const NO_FIELDS: string[] = [];

/** The field switches. Every field counts as off until they have loaded. */
export function useEnabledFields() {
  const {data} = useArchiveQuery(
    ['settings'],
    ({db}) => listEnabledFields(db),
    {isAffectedBy: ({next}) => next.record === 'settings'},
  );
  const enabledFields = data ?? NO_FIELDS;
  return {
    isLoaded: data !== undefined,
    enabledFields,
    isFieldEnabled: (field: OptionalField) => enabledFields.includes(field),
  };
}
