import ExportEverythingRow from '@/components/backup/ExportEverythingRow';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import ProgressDialog from '@/components/common/ProgressDialog';
import {useArchiveCheck} from '@/hooks/storage/useArchiveCheck';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {getLastBackupTime} from '@/services/backup/lastBackup';
import {formatDate, toLocalTimestamp} from '@/utils/dates';

import CheckResultDialog from './CheckResultDialog';

type Props = {onChecked: () => void};

function describeLastBackup(timestamp: string | null) {
  if (timestamp === null) return 'No backup has been made on this device yet.';
  return `Last backup: ${formatDate(toLocalTimestamp(Date.parse(timestamp)))}`;
}

export default function SafekeepingCard({onChecked}: Props) {
  const {checkJob, mergeJob, summary, ...actions} = useArchiveCheck(onChecked);
  const {data: backupTime} = useArchiveQuery(['lastBackup'], getLastBackupTime);
  const [title, job] = mergeJob.progress
    ? ['Merging', mergeJob]
    : ['Checking archive', checkJob];

  return (
    <>
      <Card label="Safekeeping">
        <ExportEverythingRow
          description={
            backupTime === undefined ? '' : describeLastBackup(backupTime)
          }
        />
        <LinkRow
          label="Check archive"
          description="Reads every original, and repairs what it can."
          onPress={actions.startCheck}
        />
      </Card>
      {job.progress && (
        <ProgressDialog
          title={title}
          progress={job.progress}
          onCancel={job.cancelJob}
        />
      )}
      {summary && (
        <CheckResultDialog
          summary={summary}
          onMerge={actions.mergeIdentical}
          onClose={actions.closeSummary}
        />
      )}
    </>
  );
}
