import union from 'lodash/union';
import {useState} from 'react';

/**
 * The draft of a field that saves as it is typed in. A saved draft is dropped
 * when another text is stored, as by a sync, or it would overwrite that unseen.
 */
export function useFieldDraft<Draft>(storedText: string) {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [savedDraft, setSavedDraft] = useState<Draft>();
  // `storedText` can be several saves behind.
  const [expectedTexts, setExpectedTexts] = useState<string[]>([]);

  if (draft === savedDraft && !expectedTexts.includes(storedText))
    setDraft(null);

  /** `text` is what saving `nextDraft` stores. */
  function markSaved(nextDraft: Draft, text: string) {
    setSavedDraft(nextDraft);
    setExpectedTexts(texts => union(texts, [storedText, text]));
  }

  return {draft, setDraft, markSaved};
}
