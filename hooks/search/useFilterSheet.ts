import {useDeferredValue} from 'react';

import {
  formatChoice,
  isFilterEnabled,
  isSameValue,
  type Choice,
} from '@/services/search/clauses';
import {FILTER_IDS, FILTERS, type FilterId} from '@/services/search/filters';

import {useChoices} from './useChoices';
import {useFilterContext} from './useFilters';
import {useChoiceCounts, type FilterSheetView} from './useFilterSheetView';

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

export function useFilterSheet(view: FilterSheetView) {
  const {isNegating, setIsNegating} = view;
  const context = useFilterContext();
  const {choices, selectChoice, deselectChoice} = useChoices();
  // Deferred, so that the grid is painted before every count is drawn again.
  const countedChoices = useDeferredValue(useChoiceCounts(view));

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
    ...view,
    filterIds: FILTER_IDS.filter(
      id => FILTERS[id].grouping && isFilterEnabled(id, context),
    ),
    choices,
    listOptions,
    optionActions: {onToggle, onNegate},
  };
}
