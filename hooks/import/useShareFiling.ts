import type {ItemType} from '@/constants/vocabulary';
import {runAction, showToast} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {getItems, updateItems} from '@/services/archive/items';
import {fileByKeywords} from '@/services/intake/import/classifyKeywords';
import {useIncomingShareStore} from '@/store/incomingShareStore';

export const MAX_PREVIEW_COUNT = 3;

export function useShareFiling() {
  const {archive} = useServices();
  const {itemIds, pendingCount, removeItems, closeSheet} =
    useIncomingShareStore();
  const previewIds = itemIds.slice(0, MAX_PREVIEW_COUNT);
  const {data: previewItems = []} = useArchiveQuery(
    ['sharedItems', previewIds],
    () => getItems(archive, previewIds),
    {keepPrevious: true},
  );
  const isSaving = pendingCount > 0;

  return {
    itemCount: itemIds.length + pendingCount,
    isSaving,
    previewItems,
    postponeFiling: () => {
      closeSheet();
      if (!isSaving) showToast('Saved');
    },
    fileShare: (type: ItemType) =>
      runAction('It is saved, but was not filed', async () => {
        // An item restored from the trash keeps the filing that it had.
        await updateItems(archive, itemIds, item =>
          item.type ? {} : fileByKeywords(item, type),
        );
        removeItems(itemIds);
        showToast('Saved');
      }),
  };
}
