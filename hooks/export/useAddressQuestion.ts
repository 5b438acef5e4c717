import {useEffect, useState} from 'react';

import type {Selection} from '@/services/export/exportPolicy';
import {
  saveAddressAnswers,
  type AddressAnswer,
} from '@/services/export/location/addressAnswers';
import {listUnansweredTexts} from '@/services/export/location/addressQuestions';
import {CancelledError} from '@/utils/cancellation';

import {useServices} from '../useServices';

export type AddressQuestion = {
  texts: string[];
  /** Null cancels the export. */
  answer: (answers: AddressAnswer[] | null) => void;
};

export function useAddressQuestion() {
  const {archive} = useServices();
  const [question, setQuestion] = useState<AddressQuestion | null>(null);
  useEffect(() => () => question?.answer(null), [question]);

  /** Resolves at once if there is nothing to ask. */
  async function askAboutAddresses(
    selection: Selection,
    otherTexts?: string[],
    signal?: AbortSignal,
  ) {
    const texts = await listUnansweredTexts(
      archive,
      selection,
      otherTexts,
      signal,
    );
    if (texts.length === 0) return;
    const answers = await new Promise<AddressAnswer[] | null>(answer =>
      setQuestion({texts, answer}),
    );
    setQuestion(null);
    if (!answers) throw new CancelledError();
    await saveAddressAnswers(archive, answers);
  }

  return {question, askAboutAddresses};
}
