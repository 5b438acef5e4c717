import {showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {SyncPausedError} from '@/services/capabilities/sync';
import {connectStore, type SyncServices} from '@/services/sync/connectStore';
import {dropOriginals, type DropSummary} from '@/services/sync/offloadedMedia';
import {useMediaStore} from '@/store/mediaStore';
import {getSyncQueue} from '@/tasks/syncQueue';
import type {JobOptions} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';
import {formatCount} from '@/utils/format';
import {formatBytes} from '@/utils/formatBytes';

const REASON = 'Each original is first read back from your sync folder';

async function dropBetweenSyncs(services: SyncServices, options: JobOptions) {
  const {archive} = services;
  try {
    const connection = await connectStore(services);
    if (!connection?.canTransferFullSize)
      throw new UserFacingError(`${REASON}, which needs Wi-Fi.`);
    return await getSyncQueue(archive).runExclusively(() =>
      dropOriginals(archive, connection.store, options),
    );
  } catch (cause) {
    if (!(cause instanceof SyncPausedError)) throw cause;
    throw new UserFacingError(`${REASON}, and syncing is paused.`, {cause});
  }
}

function describeDrop({
  freedBytes,
  unverifiedCount,
  trashedCount,
}: DropSummary) {
  return [
    freedBytes > 0
      ? `Freed ${formatBytes(freedBytes)}.`
      : 'Nothing was removed.',
    unverifiedCount > 0 &&
      `Kept ${formatCount(unverifiedCount, 'file')} that could not be verified in the folder.`,
    trashedCount > 0 &&
      `Kept ${formatCount(trashedCount, 'file')} that had been in Recently deleted.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function useDropOriginals(onDone: () => void) {
  const services = useServices();
  const {progress, startJob, cancelJob} = useJob();

  function startDrop() {
    startJob('Not every download was removed', async options => {
      try {
        showToast(describeDrop(await dropBetweenSyncs(services, options)));
      } finally {
        useMediaStore.getState().incrementRevision();
        onDone();
      }
    });
  }

  return {progress, startDrop, cancelJob};
}
