import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';

import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {listRelatedItems} from '@/services/browse/relatedItems';
import type {Item} from '@/services/records/records';

// Ranking scans the archive, so it waits until swiping has stopped.
const LOAD_DELAY_MS = 400;

/** Undefined while loading. */
export function useRelatedItems(itemId: string): Item[] | undefined {
  const isFocused = useIsFocused();
  const [settledId, setSettledId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledId(itemId), LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [itemId]);

  return useArchiveQuery(
    ['relatedItems', itemId],
    archive => listRelatedItems(archive, itemId),
    {enabled: isFocused && settledId === itemId},
  ).data;
}
