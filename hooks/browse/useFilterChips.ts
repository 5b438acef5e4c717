import {useChoices} from '@/hooks/search/useChoices';

/** The active filters, without the search text. */
export function useFilterChips() {
  const {choices, deselectChoice} = useChoices();
  return choices.map(choice => ({
    key: `${choice.filter} ${choice.value}`,
    label: choice.label,
    remove: () => deselectChoice(choice),
  }));
}
