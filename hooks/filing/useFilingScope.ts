import {router, useLocalSearchParams} from 'expo-router';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';

import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useFilterChips} from '@/hooks/browse/useFilterChips';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useFilingStore} from '@/store/filingStore';

export type FilingScope = {
  query: ItemQuery;
  /** Undefined when the scope is the whole archive. */
  label?: string;
};

export function openImportedToFile(itemIds: string[]): void {
  useFilingStore.getState().setImportedIds(itemIds);
  router.push('/to-file?scope=import');
}

/** What To file is limited to: an import, or the active search and filters. */
export function useFilingScope() {
  const params = useLocalSearchParams<{scope?: string}>();
  const [importedIds] = useState(() => useFilingStore.getState().importedIds);
  const [isCleared, setIsCleared] = useState(false);
  const query = useActiveQuery();
  const chips = useFilterChips();

  function getScope(): FilingScope {
    if (isCleared) return {query: {}};
    if (params.scope === 'import')
      return {query: {ids: importedIds}, label: 'Only this import'};
    if (isEmpty(query)) return {query};
    const parts = [
      query.text && `“${query.text}”`,
      ...chips.map(chip => chip.label),
    ];
    return {query, label: `Only ${parts.filter(Boolean).join(' · ')}`};
  }

  return {scope: getScope(), clearScope: () => setIsCleared(true)};
}
