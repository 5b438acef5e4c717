import {useState} from 'react';

/** Lets a running job wait for the answer to a dialog. */
export function usePrompt<Question>() {
  const [prompt, setPrompt] = useState<{
    question: Question;
    submitAnswer: (isAccepted: boolean) => void;
  } | null>(null);

  const askUser = (question: Question) =>
    new Promise<boolean>(resolve => {
      function submitAnswer(isAccepted: boolean) {
        setPrompt(null);
        resolve(isAccepted);
      }
      setPrompt({question, submitAnswer});
    });

  return {prompt, askUser};
}
