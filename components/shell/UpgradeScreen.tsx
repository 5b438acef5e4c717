import EmptyState from '@/components/common/EmptyState';
import ProgressBar from '@/components/common/ProgressBar';
import SafeView from '@/components/common/SafeView';
import type {OpenProgress} from '@/services/archive/openArchive';

const TITLES = {records: 'Updating your archive', index: 'Preparing search'};

type Props = {progress: OpenProgress};

export default function UpgradeScreen({progress}: Props) {
  const title = TITLES[progress.phase];
  return (
    <SafeView className="flex-1 bg-paper">
      <EmptyState
        icon="archive-outline"
        title={title}
        message="This happens once. If you close Spolia, nothing is lost."
      >
        <ProgressBar label={title} progress={progress} />
      </EmptyState>
    </SafeView>
  );
}
