import AppText from '@/components/common/AppText';
import Dialog from '@/components/common/Dialog';
import SkippedItemList from '@/components/export/SkippedItemList';
import type {CheckSummary} from '@/services/storage/checkArchive';
import {formatCount} from '@/utils/format';

type Props = {summary: CheckSummary; onMerge: () => void; onClose: () => void};

function getTitle({damaged, repairedCount}: CheckSummary) {
  if (damaged.length > 0)
    return `${formatCount(damaged.length, 'original')} could not be repaired`;
  return repairedCount > 0 ? 'Your archive is repaired' : 'No damage found';
}

export default function CheckResultDialog({summary, onMerge, onClose}: Props) {
  const groupCount = summary.identicalGroups.length;
  const sentences = Object.entries({
    Intact: summary.intactCount,
    Repaired: summary.repairedCount,
    'Only in your sync folder, and not read': summary.remoteCount,
  })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${label}: ${formatCount(count, 'reference')}.`);

  return (
    <Dialog
      title={getTitle(summary)}
      message={sentences.join('\n') || undefined}
      actions={
        groupCount > 0
          ? [{label: 'Merge identical references', onPress: onMerge}]
          : []
      }
      closeLabel="Done"
      onClose={onClose}
    >
      <SkippedItemList items={summary.damaged} />
      {groupCount > 0 && (
        <AppText tone="soft" className="border-t border-rule pt-3">
          You have {formatCount(groupCount, 'picture')} more than once. Merging
          keeps one reference of each, with all their tags, notes, projects and
          Boards.
        </AppText>
      )}
    </Dialog>
  );
}
