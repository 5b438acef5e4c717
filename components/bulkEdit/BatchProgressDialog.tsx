import ProgressDialog from '@/components/common/ProgressDialog';
import {BATCH_SIZE} from '@/services/database/batches';
import type {Progress} from '@/utils/cancellation';

type Props = {title: string; progress: Progress | null; onCancel: () => void};

/** Shows nothing for a single batch, which ends before it could be read. */
export default function BatchProgressDialog({
  title,
  progress,
  onCancel,
}: Props) {
  if (!progress || progress.total <= BATCH_SIZE) return null;
  return (
    <ProgressDialog title={title} progress={progress} onCancel={onCancel} />
  );
}
