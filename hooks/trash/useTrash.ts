import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {useEffect, useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {describeCounts} from '@/services/archive/recordCounts';
import {listTrashedIds} from '@/services/archive/trash';
import {isActiveRecord} from '@/services/records/records';
import {listDeletableIds} from '@/services/sync/pendingUntrash';

import {
  countTargets,
  purgeTargets,
  untrashTargets,
  type TrashTargets,
} from './trashTargets';
import {useTrashContents} from './useTrashContents';

export type TrashState = ReturnType<typeof useTrash>;

/** Each action applies to what is selected, or to everything if nothing is. */
export function useTrash() {
  const {archive} = useServices();
  const contents = useTrashContents();
  const {progress, startJob, cancelJob} = useJob();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // Fixed before asking, so an item that syncs in meanwhile is not deleted unseen.
  const [targetsToDelete, setTargetsToDelete] = useState<TrashTargets | null>(
    null,
  );

  useEffect(
    () =>
      subscribeToChanges(archive, changes => {
        const removedIds = changes
          .filter(({next}) => next.deleted || isActiveRecord(next))
          .map(({next}) => next.id);
        setSelectedIds(ids => difference(ids, removedIds));
      }),
    [archive],
  );

  const collections = contents?.collections ?? [];
  const selection: TrashTargets = {
    itemIds: difference(
      selectedIds,
      collections.flatMap(({ids}) => ids),
    ),
    collections: collections.filter(({ids}) =>
      ids.some(id => selectedIds.includes(id)),
    ),
  };
  const selectedCount = selection.itemIds.length + selection.collections.length;

  const getTargets = async (listAllIds: typeof listTrashedIds) =>
    selectedCount > 0
      ? selection
      : {itemIds: await listAllIds(archive), collections};

  function restoreTargets() {
    startJob('Not everything was restored', async options => {
      const targets = await getTargets(listTrashedIds);
      showToast(await untrashTargets(archive, targets, options));
      setSelectedIds([]);
    });
  }

  function requestDelete() {
    runAction('Nothing was deleted', async () =>
      setTargetsToDelete(await getTargets(listDeletableIds)),
    );
  }

  function confirmDelete(targets: TrashTargets) {
    startJob('Not everything was deleted', async options => {
      await purgeTargets(archive, targets, options);
      showToast(`Deleted ${describeCounts(countTargets(targets))} for good`);
    });
  }

  return {
    contents,
    selectedIds,
    selectedCount,
    toggleIds: (toggledIds: string[]) =>
      setSelectedIds(ids => xor(ids, toggledIds)),
    restoreTargets,
    targetsToDelete,
    requestDelete,
    confirmDelete,
    closeDeleteDialog: () => setTargetsToDelete(null),
    progress,
    cancelJob,
  };
}
