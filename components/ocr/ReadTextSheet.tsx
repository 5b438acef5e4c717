import {useState} from 'react';

import Sheet from '@/components/common/Sheet';
import {useReadText} from '@/hooks/ocr/useReadText';

import OcrStatus from './OcrStatus';
import SuggestionGroups from './SuggestionGroups';
import TargetChips from './TargetChips';

type Props = {
  sourceItemId: string;
  initialTargetId: string;
  onClose: () => void;
};

export default function ReadTextSheet({
  sourceItemId,
  initialTargetId,
  onClose,
}: Props) {
  const reading = useReadText(sourceItemId);
  const [targetItemId, setTargetItemId] = useState(initialTargetId);

  return (
    <Sheet title="Read text" onClose={onClose}>
      {reading.suggestions?.lines.length ? (
        <>
          <TargetChips
            sourceItemId={sourceItemId}
            targetItemId={targetItemId}
            onChange={setTargetItemId}
          />
          <SuggestionGroups
            suggestions={reading.suggestions}
            targetItemId={targetItemId}
          />
        </>
      ) : (
        <OcrStatus {...reading} />
      )}
    </Sheet>
  );
}
