import type {OptionalField} from '@/constants/fields';
import {runAction} from '@/hooks/feedback';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useServices} from '@/hooks/useServices';
import {setFieldEnabled} from '@/services/editing/fieldSwitches';

export function useFieldSwitches() {
  const {archive} = useServices();
  const {isFieldEnabled} = useEnabledFields();

  function switchField(field: OptionalField, isEnabled: boolean) {
    runAction('That setting was not saved', () =>
      setFieldEnabled(archive, field, isEnabled),
    );
  }

  return {isFieldEnabled, switchField};
}
