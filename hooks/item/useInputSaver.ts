import {showError, showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import type {Item} from '@/services/records/records';
import {useUnsavedInputStore} from '@/store/unsavedInputStore';
import {describeError} from '@/utils/errors';

/** Saves one typed field, and retains its text if it is invalid or the write fails. */
export function useInputSaver(itemId: string, label: string, storedText = '') {
  const {archive} = useServices();
  const key = `${itemId}:${label}`;
  const retainedInput = useUnsavedInputStore(state => state.inputs[key]);
  const setUnsavedInput = useUnsavedInputStore(state => state.setUnsavedInput);

  /** `patchedText` is the field's stored text once `patch` is written. */
  function saveInput(
    text: string,
    validationError: string | undefined,
    patch: Patch<Item>,
    patchedText = storedText,
  ) {
    setUnsavedInput(
      key,
      validationError
        ? {text, message: validationError, storedText: patchedText}
        : undefined,
    );
    updateItems(archive, [itemId], patch).catch((error: unknown) => {
      setUnsavedInput(key, {
        text,
        storedText,
        message: `Not saved. ${describeError(error)}`,
      });
      showError(`${label} not saved`, error);
    });
  }

  return {
    unsavedInput:
      retainedInput?.storedText === storedText ? retainedInput : undefined,
    saveInput,
    discardUnsavedInput: () => setUnsavedInput(key, undefined),
    /** For a field that is going off screen with its message. */
    showValidationToast: (message: string) =>
      showToast(`${label} not saved. ${message}`),
  };
}
