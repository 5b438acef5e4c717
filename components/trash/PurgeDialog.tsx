import Dialog from '@/components/common/Dialog';
import {
  describeCounts,
  sumCounts,
  type RecordCounts,
} from '@/services/archive/recordCounts';

type Props = {counts: RecordCounts; onConfirm: () => void; onClose: () => void};

export default function PurgeDialog({counts, onConfirm, onClose}: Props) {
  const [subject, pronoun] =
    sumCounts(counts) === 1
      ? [describeCounts(counts).replace('1', 'this'), 'it']
      : [describeCounts(counts), 'them'];

  function confirmPurge() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={`Delete ${subject} for good?`}
      message={`This removes ${pronoun} from every device that syncs this archive, and cannot be undone.`}
      actions={[{label: 'Delete', variant: 'danger', onPress: confirmPurge}]}
      onClose={onClose}
    />
  );
}
