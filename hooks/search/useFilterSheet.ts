import isEqual from 'lodash/isEqual';
import xor from 'lodash/xor';
import {useDeferredValue, useState} from 'react';

import {useActiveQuery, useScopedQuery} from '@/hooks/browse/useActiveQuery';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useGridResults} from '@/hooks/browse/useGridResults';
import {
  formatChoice,
  isFilterEnabled,
  isSameValue,
  type Choice,
} from '@/services/search/clauses';
import {
  countChoices,
  countNegatedChoices,
} from '@/services/search/filterChoices';
import {
  FILTER_IDS,
  FILTERS,
  PINNED_FILTER_IDS,
  type FilterId,
} from '@/services/search/filters';

import {useChoices} from './useChoices';
import {useFilterContext, useScope} from './useFilters';

export type Option = Choice & {
  label: string;
  isSelected: boolean;
  /** Undefined for a selected option whose opposite was counted. */
  itemCount?: number;
};

export type OptionProps = {
  option: Option;
  onToggle: (option: Option) => void;
  onNegate: (option: Option) => void;
};

export type FilterSheetState = ReturnType<typeof useFilterSheet>;

/** Only the filters whose choices are in view are counted. */
export function useFilterSheet() {
  const query = useActiveQuery();
  const scope = useScope();
  const scopedQuery = useScopedQuery();
  const results = useGridResults(scopedQuery);
  const context = useFilterContext();
  const {choices, selectChoice, deselectChoice, clearChoices} = useChoices();
  const [openIds, setOpenIds] = useState(PINNED_FILTER_IDS);
  const [isNegating, setIsNegating] = useState(false);
  const count = isNegating ? countNegatedChoices : countChoices;
  const {data} = useBrowseQuery(
    ['filterChoices', query, scope, openIds, isNegating],
    ({db}) => count(db, query, scope, openIds),
    // Counting first would hold up the grid, which shares the connection.
    {keepPrevious: true, enabled: isEqual(results?.query, scopedQuery)},
  );

  // Deferred, so that the grid is painted before every count is drawn again.
  const countedChoices = useDeferredValue(data) ?? data;

  function listOptions(filterId: FilterId): Option[] {
    const selected = choices.filter(({filter}) => filter === filterId);
    const counted =
      countedChoices?.filter(({filter}) => filter === filterId) ?? [];
    const uncountedOptions = selected
      .filter(choice => !counted.some(other => isSameValue(choice, other)))
      .map(choice => ({...choice, isSelected: true}));
    const countedOptions = counted.flatMap((choice): Option[] => {
      const match = selected.find(other => isSameValue(choice, other));
      if (match && match.isNegated !== choice.isNegated) {
        return [{...match, isSelected: true}];
      }
      const label = formatChoice(choice, context);
      return label ? [{...choice, label, isSelected: match !== undefined}] : [];
    });
    return [...uncountedOptions, ...countedOptions];
  }

  function onNegate(option: Option) {
    selectChoice({...option, isNegated: true});
    setIsNegating(false);
  }

  function onToggle(option: Option) {
    if (isNegating) onNegate(option);
    else if (option.isSelected) deselectChoice(option);
    else selectChoice({...option, isNegated: false});
  }

  return {
    isLoaded: countedChoices !== undefined,
    filterIds: FILTER_IDS.filter(
      id => FILTERS[id].grouping && isFilterEnabled(id, context),
    ),
    openIds,
    toggleOpen: (id: FilterId) => setOpenIds(ids => xor(ids, [id])),
    /** The next choice becomes "not". */
    isNegating,
    setIsNegating,
    choices,
    listOptions,
    optionActions: {onToggle, onNegate},
    clearChoices,
  };
}
