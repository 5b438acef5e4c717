import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import type {FilingQueue} from '@/hooks/filing/useFilingQueue';
import type {VisitStepState} from '@/hooks/filing/useVisitStep';

import StepActions from './StepActions';

type Props = {queue: FilingQueue; visit: VisitStepState};

export default function VisitActions({queue, visit}: Props) {
  if (visit.isSplitting) {
    return (
      <StepActions>
        <AppText role="status" variant="note" className="flex-1 pl-2">
          Tap the first photo of the second visit.
        </AppText>
        <Button
          label="Cancel"
          variant="link"
          onPress={() => visit.setIsSplitting(false)}
        />
      </StepActions>
    );
  }
  return (
    <StepActions>
      <Button
        label="Split"
        variant="link"
        onPress={() => visit.setIsSplitting(true)}
      />
      <Button
        label="Join with previous"
        variant="link"
        disabled={queue.index === 0}
        onPress={queue.joinWithPrevious}
        className="flex-1"
      />
      <Button label="One by one" variant="link" onPress={visit.separateItems} />
    </StepActions>
  );
}
