import type {Progress} from '@/utils/cancellation';
import {formatNumber} from '@/utils/format';

import AppText from './AppText';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';

type Props = {title: string; progress: Progress; onCancel: () => void};

export default function ProgressDialog({title, progress, onCancel}: Props) {
  const {completed, total} = progress;
  return (
    <Dialog title={title} onClose={onCancel}>
      <ProgressBar label={title} progress={progress} />
      <AppText variant="mono" tone="soft">
        {total === 0
          ? 'Preparing'
          : `${formatNumber(completed)} of ${formatNumber(total)}`}
      </AppText>
    </Dialog>
  );
}
