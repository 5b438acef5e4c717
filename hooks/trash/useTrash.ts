import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {useEffect, useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {deleteItemsNow, listTrashedIds} from '@/services/archive/trash';
import {runInBatches} from '@/services/database/batches';
import {filterChanges} from '@/services/records/records';
import {listDeletableIds, requestUntrash} from '@/services/sync/pendingUntrash';
import {formatCount} from '@/utils/format';

import {useTrashCount} from './useTrashCount';

export type TrashState = ReturnType<typeof useTrash>;

function describeRestore(restoredCount: number, pendingCount: number) {
  const restoredText = `Restored ${formatCount(restoredCount, 'reference')}`;
  if (pendingCount === 0) return restoredText;
  const pendingText =
    pendingCount === 1
      ? '1 reference will be restored when its original arrives'
      : `${formatCount(pendingCount, 'reference')} will be restored when their originals arrive`;
  return restoredCount === 0 ? pendingText : `${restoredText}. ${pendingText}.`;
}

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

  const hasSelection = selectedIds.length > 0;

  function restoreTargets() {
    startJob('Not everything was restored', async options => {
      const ids = hasSelection ? selectedIds : await listTrashedIds(archive);
      let pendingCount = 0;
      await runInBatches(
        ids,
        async batch => {
          pendingCount += await requestUntrash(archive, batch);
        },
        options,
      );
      setSelectedIds([]);
      showToast(describeRestore(ids.length - pendingCount, pendingCount));
    });
  }

  function requestDelete() {
    runAction('Nothing was deleted', async () =>
      setIdsToDelete(
        hasSelection ? selectedIds : await listDeletableIds(archive),
      ),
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
