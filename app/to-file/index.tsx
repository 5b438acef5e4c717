import AppText from '@/components/common/AppText';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import FilingQueueEnd from '@/components/filing/FilingQueueEnd';
import FilingQueueItem from '@/components/filing/FilingQueueItem';
import {useFilingQueue} from '@/hooks/filing/useFilingQueue';
import {formatNumber} from '@/utils/format';

export default function ToFileRoute() {
  const queue = useFilingQueue();
  const {item, index, itemCount, remainingCount} = queue;

  return (
    <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
      <ScreenHeader title="To file">
        {item && (
          <AppText role="status" aria-live="polite" variant="mono" tone="soft">
            {formatNumber(index + 1)} of {formatNumber(itemCount)}
          </AppText>
        )}
      </ScreenHeader>
      {item && <FilingQueueItem item={item} queue={queue} />}
      {remainingCount !== undefined && (
        <FilingQueueEnd remainingCount={remainingCount} queue={queue} />
      )}
    </SafeView>
  );
}
