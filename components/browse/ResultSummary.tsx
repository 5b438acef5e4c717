import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {useFilterChips} from '@/hooks/browse/useFilterChips';
import type {ItemQuery} from '@/services/search/itemQuery';

import RemovableChip from './RemovableChip';
import ResultCount from './ResultCount';

type Props = {
  query: ItemQuery;
  /** Chips after those of the active filters. */
  children: ReactNode;
};

/** The number of results, and a removable chip for each active filter. */
export default function ResultSummary({query, children}: Props) {
  const chips = useFilterChips();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="min-h-11 items-center gap-2 px-5"
    >
      <ResultCount query={query} />
      {chips.map(({key, label, remove}) => (
        <RemovableChip key={key} label={label} onRemove={remove} />
      ))}
      {children}
    </ScrollView>
  );
}
