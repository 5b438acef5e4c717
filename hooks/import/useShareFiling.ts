import type {ItemType} from '@/constants/vocabulary';
import {runAction, showToast} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {getItems, updateItems} from '@/services/archive/items';
import {
  useIncomingShareStore,
  type IncomingShare,
} from '@/store/incomingShareStore';

export const MAX_PREVIEW_COUNT = 3;

export function useShareFiling(share: IncomingShare) {
  const {archive} = useServices();
  const closeShare = useIncomingShareStore(state => state.closeShare);
  const itemIds = share.status === 'saved' ? share.itemIds : [];
  const previewIds = itemIds.slice(0, MAX_PREVIEW_COUNT);
  const {data: previewItems = []} = useArchiveQuery(
    ['sharedItems', previewIds],
    () => getItems(archive, previewIds),
  );

  function finishShare() {
    closeShare();
    if (share.status === 'saved') showToast('Saved');
  }

  return {
    itemCount: share.status === 'saved' ? itemIds.length : share.progress.total,
    previewItems,
    finishShare,
    fileShare: (type: ItemType) =>
      runAction('It is saved, but was not filed', async () => {
        // An item restored from the trash keeps the filing that it had.
        await updateItems(archive, itemIds, item => ({
          type: item.type ?? type,
        }));
        finishShare();
      }),
  };
}
