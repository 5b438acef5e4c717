import {useEffect, useEffectEvent} from 'react';

import {showToast} from '@/hooks/feedback';
import {useFieldDraft} from '@/hooks/useFieldDraft';
import {
  formatInput,
  getInputLabel,
  getInputValue,
  parseInput,
  setInputValues,
  type InputField,
  type InputValue,
} from '@/services/editing/textInput';
import type {Item} from '@/services/records/records';

import {useInputSaver} from './useInputSaver';
import {useOnLeave} from './useOnLeave';

const SAVE_DELAY_MS = 300;

type Draft = {text: string; initialValue: InputValue; isEditing: boolean};

/** Saves while typing, and on blur, swipe, back and backgrounding. */
export function useFieldInput(item: Item, field: InputField) {
  const label = getInputLabel(field);
  const storedValue = getInputValue(item, field);
  const storedText = formatInput(storedValue);
  const {unsavedInput, saveInput, showValidationToast} = useInputSaver(
    item.id,
    label,
    storedText,
  );
  const {draft, setDraft, markSaved} = useFieldDraft<Draft>(storedText);

  // A finished draft stays until `item` has caught up, or the old value would flash.
  if (draft && !draft.isEditing) {
    const {value = null} = parseInput(field, draft.text, draft.initialValue);
    if (unsavedInput || formatInput(value) === storedText) setDraft(null);
  }

  function saveDraft(nextDraft: Draft) {
    const {text, initialValue} = nextDraft;
    // Invalid text reverts the valid prefixes that were saved while typing it.
    const {value = initialValue, error} = parseInput(field, text, initialValue);
    markSaved(nextDraft, formatInput(value));
    saveInput(
      text,
      error,
      stored => setInputValues(stored, {[field]: value}),
      formatInput(value),
    );
    return error;
  }

  const handleSaveDelay = useEffectEvent(saveDraft);
  useEffect(() => {
    if (!draft?.isEditing) return;
    const timer = setTimeout(() => handleSaveDelay(draft), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  const initialValue = draft?.isEditing ? draft.initialValue : storedValue;

  /** Returns the validation error, if there is one. */
  function submitText(text: string) {
    const finalDraft = {text, initialValue, isEditing: false};
    setDraft(finalDraft);
    const initialText = formatInput(initialValue);
    if (text.trim() === '' && initialText !== '') {
      showToast(`Removed the ${label.toLowerCase()}`, {
        label: 'Undo',
        onPress: () => saveDraft({...finalDraft, text: initialText}),
      });
    }
    return saveDraft(finalDraft);
  }

  const finishEditing = () =>
    draft?.isEditing ? submitText(draft.text) : undefined;

  useOnLeave(() => {
    const error = finishEditing();
    if (error) showValidationToast(error);
  });

  const shownText = draft?.text ?? unsavedInput?.text ?? storedText;
  return {
    text: shownText,
    error: unsavedInput?.message,
    onChangeText: (text: string) =>
      setDraft({text, initialValue, isEditing: true}),
    onSelectCompletion: submitText,
    // Leaving the field again retries a write that failed.
    onBlur: () => (unsavedInput ? submitText(shownText) : finishEditing()),
  };
}
