import type {ReactNode} from 'react';

import ItemGrid from '@/components/grid/ItemGrid';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useSelectionStore} from '@/store/selectionStore';

type Props = {
  query: ItemQuery;
  emptyState: ReactNode;
  restoresPosition?: boolean;
};

/** A grid that takes part in Browse's select mode. */
export default function SelectableGrid(props: Props) {
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const selectedIds = useSelectionStore(state => state.selectedIds);
  const toggleItem = useSelectionStore(state => state.toggleItem);
  const setSelection = useSelectionStore(state => state.setSelection);
  return (
    <ItemGrid
      {...props}
      selectedIds={isSelecting ? selectedIds : undefined}
      onToggleItem={isSelecting ? toggleItem : undefined}
      onChangeSelection={setSelection}
    />
  );
}
