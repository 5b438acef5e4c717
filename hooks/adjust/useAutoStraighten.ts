import {useState} from 'react';

import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {Edits, Item} from '@/services/records/records';
import {findAutoEdits, type AutoResult} from '@/services/straighten/autoEdits';

export function useAutoStraighten(
  item: Item,
  edits: Edits,
  onChange: (edits: Edits) => void,
) {
  const services = useServices();
  const {progress, startJob} = useJob({cancelsOnUnmount: true});
  const [result, setResult] = useState<AutoResult>();

  function startAuto() {
    startJob('This photo was not straightened', async ({signal}) => {
      const found = await findAutoEdits(services, item, edits, signal);
      setResult(found);
      if (found.edits !== edits) onChange(found.edits);
    });
  }

  return {
    startAuto,
    isRunning: progress !== null,
    /** Null once the picture has been changed again. */
    outcome: result?.edits === edits ? result.outcome : null,
  };
}
