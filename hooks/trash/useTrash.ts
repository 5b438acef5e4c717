import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {useEffect, useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {runInBatches} from '@/services/archive/batches';
import {filterChanges} from '@/services/archive/records';
import {
  deleteItemsNow,
  listTrashedIds,
  restoreItems,
} from '@/services/archive/trash';
import {formatCount} from '@/utils/format';

import {useTrashCount} from './useTrashCount';

export type TrashState = ReturnType<typeof useTrash>;

/** Each action applies to the selected items, or to all if none is selected. */
export function useTrash() {
  const {archive} = useServices();
  const itemCount = useTrashCount();
  const {progress, startJob, cancelJob} = useJob();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // Fixed before asking, so an item that syncs in meanwhile is not deleted unseen.
  const [idsToDelete, setIdsToDelete] = useState<string[] | null>(null);

  useEffect(
    () =>
      subscribeToChanges(archive, changes => {
        const removedIds = filterChanges(changes, 'item')
          .filter(({next}) => next.deletedAt === null)
          .map(({next}) => next.id);
        setSelectedIds(ids => difference(ids, removedIds));
      }),
    [archive],
  );

  const listTargetIds = async () =>
    selectedIds.length > 0 ? selectedIds : listTrashedIds(archive);

  function restoreTargets() {
    startJob('Not everything was restored', async options => {
      const ids = await listTargetIds();
      await runInBatches(ids, batch => restoreItems(archive, batch), options);
      showToast(`Restored ${formatCount(ids.length, 'reference')}`);
    });
  }

  function requestDelete() {
    runAction('Nothing was deleted', async () =>
      setIdsToDelete(await listTargetIds()),
    );
  }

  function confirmDelete(ids: string[]) {
    startJob('Not everything was deleted', async options => {
      await deleteItemsNow(archive, ids, options);
      showToast(`Deleted ${formatCount(ids.length, 'reference')} for good`);
    });
  }

  return {
    itemCount,
    selectedIds,
    toggleItem: (id: string) => setSelectedIds(ids => xor(ids, [id])),
    restoreTargets,
    idsToDelete,
    requestDelete,
    confirmDelete,
    closeDeleteDialog: () => setIdsToDelete(null),
    progress,
    cancelJob,
  };
}
