import {useState} from 'react';

import {FIELD_LABELS} from '@/constants/fields';
import {parseKeywords} from '@/services/editing/textInput';

import {useInputSaver} from './useInputSaver';
import {useOnLeave} from './useOnLeave';

/** Adds the typed keywords on submit, and on swipe, back and backgrounding. */
export function useKeywordInput(itemId: string) {
  const saver = useInputSaver(itemId, FIELD_LABELS.keywords);
  const [draftText, setDraftText] = useState('');

  function changeText(text: string) {
    saver.discardUnsavedInput();
    setDraftText(text);
  }

  /** Returns the validation error, if there is one. */
  function addKeywords(text: string) {
    const {value: keywords = [], error} = parseKeywords(text);
    saver.saveInput(text, error, ({tags}) => ({tags: [...tags, ...keywords]}));
    setDraftText('');
    return error;
  }

  useOnLeave(() => {
    if (draftText === '') return;
    const error = addKeywords(draftText);
    if (error) saver.showValidationToast(error);
  });

  return {
    text: saver.unsavedInput?.text ?? draftText,
    error: saver.unsavedInput?.message,
    changeText,
    addKeywords,
  };
}
