import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import type {FilingQueue} from '@/hooks/filing/useFilingQueue';
import {navigateBack} from '@/hooks/navigation';
import {formatCount} from '@/utils/format';

type Props = {remainingCount: number; queue: FilingQueue};

export default function FilingQueueEnd({remainingCount, queue}: Props) {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={
        remainingCount === 0 ? 'Nothing left to file' : 'That was the last one'
      }
      message={
        remainingCount === 0
          ? 'References without a category will wait for you here.'
          : `${formatCount(remainingCount, 'reference')} will wait in To file for another time.`
      }
    >
      <Button label="Done" onPress={navigateBack} />
      {queue.index > 0 && (
        <Button label="Previous" variant="plain" onPress={queue.showPrevious} />
      )}
    </EmptyState>
  );
}
