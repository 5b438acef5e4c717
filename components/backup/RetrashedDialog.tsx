import {router} from 'expo-router';

import Dialog from '@/components/common/Dialog';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {runAction} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {describeCounts, sumCounts} from '@/services/archive/recordCounts';
import {
  clearRetrashedCounts,
  getRetrashedCounts,
} from '@/services/archive/restoredRecords';
import {useSyncStore} from '@/store/syncStore';

/** Says what a sync has moved to Recently deleted of a restored backup. */
export default function RetrashedDialog() {
  const {archive} = useServices();
  const isReceiving = useSyncStore(
    ({status}) =>
      status.state === 'syncing' && status.progress?.phase === 'receiving',
  );
  const {data: counts = {}} = useArchiveQuery(['retrashed'], ({db}) =>
    getRetrashedCounts(db),
  );
  if (isReceiving || sumCounts(counts) === 0) return null;

  const closeDialog = () =>
    runAction('That was not saved', () => clearRetrashedCounts(archive));
  function openTrash() {
    closeDialog();
    router.navigate('/settings/recently-deleted');
  }

  return (
    <Dialog
      title={`${describeCounts(counts)} moved to Recently deleted`}
      message={`Your sync folder holds deletions that were made after the backup you restored. You can take them back in Recently deleted for up to ${TRASH_RETENTION_DAYS} days.`}
      actions={[{label: 'Open Recently deleted', onPress: openTrash}]}
      closeLabel="Close"
      onClose={closeDialog}
    />
  );
}
