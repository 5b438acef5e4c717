import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import type {FilingQueue} from '@/hooks/filing/useFilingQueue';
import type {FilingScope} from '@/hooks/filing/useFilingScope';
import {useUnfiledCount} from '@/hooks/filing/useUnfiledCount';
import {navigateBack} from '@/hooks/navigation';
import {formatCount} from '@/utils/format';

type Props = {scope: FilingScope; queue: FilingQueue; onClearScope: () => void};

function describeRemainder(totalCount: number, outsideCount: number): string {
  if (outsideCount > 0)
    return `To file has ${formatCount(outsideCount, 'other reference')} waiting.`;
  return totalCount === 0
    ? 'References without a category will wait for you here.'
    : `${formatCount(totalCount, 'reference')} will wait in To file for another time.`;
}

export default function FilingQueueEnd({scope, queue, onClearScope}: Props) {
  const totalCount = useUnfiledCount({});
  const skippedCount = useUnfiledCount(scope.query);
  if (totalCount === undefined || skippedCount === undefined) return null;
  const outsideCount = totalCount - skippedCount;
  const {stepCount = 0} = queue;

  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={
        totalCount === 0 ? 'Nothing left to file' : 'That was the last one'
      }
      message={describeRemainder(totalCount, outsideCount)}
    >
      {outsideCount > 0 && (
        <Button label="File the rest" onPress={onClearScope} />
      )}
      <Button
        label="Done"
        variant={outsideCount > 0 ? 'secondary' : 'primary'}
        onPress={navigateBack}
      />
      {stepCount > 0 && (
        <Button
          label="Previous"
          variant="plain"
          onPress={() => queue.showStep(stepCount - 1)}
        />
      )}
    </EmptyState>
  );
}
