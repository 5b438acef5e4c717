import difference from 'lodash/difference';
import {useState} from 'react';

import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {getItem} from '@/services/archive/items';
import {isActiveRecord} from '@/services/records/records';
import {listItemIds} from '@/services/search/timeline';

import {useSnapshotQuery} from './useSnapshotQuery';

export type FilingQueue = ReturnType<typeof useFilingQueue>;

/**
 * Steps through the items that were unfiled when the screen opened, under the
 * active search and filters. Filed items keep their index, so Previous works.
 */
export function useFilingQueue() {
  const query = {...useActiveQuery(), withoutCategory: true};
  const initialIds = useSnapshotQuery(archive => listItemIds(archive, query));
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const itemIds = difference(initialIds, deletedIds);
  const requestedId = itemIds[requestedIndex];

  const {data: entry, isFetching} = useArchiveQuery(
    ['filingQueueEntry', query, requestedIndex, requestedId],
    async archive => ({
      index: requestedIndex,
      item: requestedId ? await getItem(archive, requestedId) : null,
      /** Only past the last item. */
      remainingCount: requestedId
        ? undefined
        : (await listItemIds(archive, query)).length,
    }),
    {enabled: initialIds !== undefined, keepPrevious: true},
  );
  const {index = 0, item, remainingCount} = entry ?? {};

  // Sync can delete an item while it waits in the queue.
  const isDeleted =
    item === null || (item !== undefined && !isActiveRecord(item));
  if (requestedId && !isFetching && isDeleted) {
    setDeletedIds([...deletedIds, requestedId]);
  }

  return {
    item,
    index,
    itemCount: itemIds.length,
    remainingCount,
    // Relative to the item on screen, so a repeated tap moves only one step.
    showNext: () => setRequestedIndex(index + 1),
    showPrevious: () => setRequestedIndex(index - 1),
  };
}
