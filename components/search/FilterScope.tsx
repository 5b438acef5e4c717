import {useMemo, useState, type ReactNode} from 'react';

import {FilterScopeContext} from '@/hooks/search/useFilters';
import type {ItemQuery} from '@/services/search/itemQuery';
import {createFilterStore, useFilterStore} from '@/store/filterStore';

const ALL_ITEMS = {};

type Props = {
  scope?: ItemQuery;
  /** Starts with a copy of Browse's search and filters. */
  inheritsFilters?: boolean;
  children: ReactNode;
};

/** Gives the search bar, filters and grid inside it a state of their own. */
export default function FilterScope({
  scope = ALL_ITEMS,
  inheritsFilters = false,
  children,
}: Props) {
  const [store] = useState(() =>
    createFilterStore(inheritsFilters ? useFilterStore.getState().filters : {}),
  );
  const value = useMemo(() => ({store, scope}), [store, scope]);
  return <FilterScopeContext value={value}>{children}</FilterScopeContext>;
}
