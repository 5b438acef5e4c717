import EmptyState from '@/components/common/EmptyState';
import ProgressBar from '@/components/common/ProgressBar';
import SafeView from '@/components/common/SafeView';
import type {Progress} from '@/utils/cancellation';

const TITLE = 'Recovering your archive';

type Props = {progress: Progress};

export default function RecoveringScreen({progress}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <EmptyState
        icon="medkit-outline"
        title={TITLE}
        message="Keep Spolia open. If it closes, nothing is lost and you can start again."
      >
        <ProgressBar label={TITLE} progress={progress} />
      </EmptyState>
    </SafeView>
  );
}
