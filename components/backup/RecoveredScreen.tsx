import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import {describeCounts} from '@/services/archive/recordCounts';
import type {RecoverySummary} from '@/services/backup/recovery/rebuildArchive';
import {formatCount} from '@/utils/format';

type Props = {summary: RecoverySummary; onContinue: () => void};

function describeGaps({orphanCount, isSyncPaused}: RecoverySummary) {
  return [
    orphanCount > 0
      ? `${formatCount(orphanCount, 'reference')} came back with only the tags inside the original file. Restoring a backup adds the rest.`
      : 'Check your latest edits: those of the last day may be missing.',
    isSyncPaused &&
      'Your sync folder could not be read. What it holds comes back with the next sync.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function RecoveredScreen({summary, onContinue}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <EmptyState
        icon="checkmark-circle-outline"
        title={`${describeCounts(summary.counts) || 'No references'} recovered`}
        message={describeGaps(summary)}
      >
        <Button label="Continue" onPress={onContinue} />
      </EmptyState>
    </SafeView>
  );
}
