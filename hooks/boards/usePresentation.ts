import clamp from 'lodash/clamp';
import {useEffect, useState} from 'react';

import type {ItemPages} from '@/hooks/item/useItemDetail';
import {runWithScreenAwake} from '@/hooks/screenAwake';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {getVisibleItems} from '@/services/boards/boardContent';
import {formatNumber} from '@/utils/format';

/** Items this many steps away are read ahead, so that a quick swipe finds one. */
const READ_RADIUS = 4;

/** Steps through `itemIds`, with the screen kept awake. */
export function usePresentation(itemIds: string[] = []) {
  const {device} = useServices();
  const [requestedIndex, setIndex] = useState(0);
  const index = clamp(requestedIndex, 0, itemIds.length - 1);
  const nearIds = itemIds.slice(
    Math.max(0, index - READ_RADIUS),
    index + READ_RADIUS + 1,
  );
  const {data: nearItems} = useArchiveQuery(
    ['presentedItems', nearIds],
    ({db}) => getVisibleItems(db, nearIds),
    {keepPrevious: true},
  );

  useEffect(() => {
    let releaseScreen: () => void;
    const released = new Promise<void>(resolve => (releaseScreen = resolve));
    void runWithScreenAwake(device, () => released);
    return () => releaseScreen();
  }, [device]);

  const findItem = (step: number) =>
    nearItems?.find(({id}) => id === itemIds[index + step]);
  const item = findItem(0);
  const pages: ItemPages | undefined = item && {
    item,
    previousItem: findItem(-1),
    nextItem: findItem(1),
    showPrevious: () => setIndex(index - 1),
    showNext: () => setIndex(index + 1),
  };
  return {
    pages,
    position: `${formatNumber(index + 1)} of ${formatNumber(itemIds.length)}`,
  };
}
