import {router} from 'expo-router';
import {useCallback, type ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {useGridResults} from '@/hooks/browse/useGridResults';
import type {Selection} from '@/services/browse/selection';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useResultsStore} from '@/store/resultsStore';

import BlankTiles from './BlankTiles';
import GridList from './GridList';

type Props = {
  query: ItemQuery;
  emptyState?: ReactNode;
  /** Reopens where it was left, for a grid that a tab change unmounts. */
  restoresPosition?: boolean;
  /** Shows a check mark on each cell. */
  selectedIds?: Selection;
  /** Called for a tap, in place of opening the item. */
  onToggleItem?: (itemId: string) => void;
  /** Enables selecting by long press, by drag and by month. */
  onChangeSelection?: (selection: Selection) => void;
};

/** The items that match `query`, by month. Fills its parent. */
export default function ItemGrid({
  query,
  emptyState,
  restoresPosition,
  selectedIds,
  onToggleItem,
  onChangeSelection,
}: Props) {
  const results = useGridResults(query);
  const shownQuery = results?.query ?? query;

  const openItem = useCallback(
    (itemId: string) => {
      Keyboard.dismiss();
      useResultsStore.getState().setQuery(shownQuery);
      router.navigate(`/item/${itemId}`);
    },
    [shownQuery],
  );
  const startSelecting = useCallback(
    (itemId: string) => onChangeSelection?.(new Set([itemId])),
    [onChangeSelection],
  );

  if (!results) return <BlankTiles className="flex-1 pt-[52px]" />;
  if (results.itemCount === 0) return emptyState;
  return (
    <GridList
      results={results}
      restoresPosition={restoresPosition}
      selectedIds={selectedIds}
      onChangeSelection={onChangeSelection}
      onPressItem={onToggleItem ?? openItem}
      onLongPressItem={onToggleItem ?? (onChangeSelection && startSelecting)}
    />
  );
}
