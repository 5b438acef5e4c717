import {useContext} from 'react';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import {useScreenResults} from '@/hooks/browse/useGridResults';
import {FilterScopeContext} from '@/hooks/search/useFilters';
import {
  useChoiceCounts,
  useFilterSheetView,
} from '@/hooks/search/useFilterSheetView';
import {formatCount} from '@/utils/format';

import FilterSheetContent from './FilterSheetContent';
import FilterSheetHeader from './FilterSheetHeader';

type Props = {onClose: () => void};

function ShowResultsButton({onClose}: Props) {
  const itemCount = useScreenResults()?.itemCount ?? 0;
  return (
    <Button
      label={`Show ${formatCount(itemCount, 'reference')}`}
      onPress={onClose}
    />
  );
}

/**
 * Each part reads the filters itself, so that a choice does not render the
 * sheet again. The sheet's portal is outside the screen's filter scope.
 */
export default function FilterSheet({onClose}: Props) {
  const filterScope = useContext(FilterScopeContext);
  const view = useFilterSheetView();
  const isLoaded = useChoiceCounts(view) !== undefined;
  if (!isLoaded) return null;

  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      header={
        <FilterScopeContext value={filterScope}>
          <FilterSheetHeader view={view} onClose={onClose} />
        </FilterScopeContext>
      }
      footer={
        <FilterScopeContext value={filterScope}>
          <ShowResultsButton onClose={onClose} />
        </FilterScopeContext>
      }
    >
      <FilterScopeContext value={filterScope}>
        <FilterSheetContent view={view} />
      </FilterScopeContext>
    </Sheet>
  );
}
