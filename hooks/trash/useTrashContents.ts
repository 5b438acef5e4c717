import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {countTrashedItems} from '@/services/archive/trash';
import {listTrashedCollections} from '@/services/archive/trashedCollections';

/** Undefined while loading. */
export function useTrashContents() {
  return useArchiveQuery(['trashContents'], async archive => {
    const itemCount = await countTrashedItems(archive);
    const collections = await listTrashedCollections(archive);
    return {itemCount, collections, totalCount: itemCount + collections.length};
  }).data;
}
