import {useLocalSearchParams} from 'expo-router';

import {runAction, showToast} from '@/hooks/feedback';
import {navigateBack} from '@/hooks/navigation';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {
  renameSavedSearch,
  setSavedSearchDeleted,
} from '@/services/archive/savedSearches';
import {listVisibleChoices} from '@/services/search/clauses';

import {useFilterContext} from './useFilters';
import {useSavedSearches} from './useSavedSearches';

export function useSavedSearchScreen() {
  const {id} = useLocalSearchParams<{id: string}>();
  const {archive} = useServices();
  const {startJob} = useJob();
  const searches = useSavedSearches();
  const search = searches?.find(other => other.id === id);
  const choices = listVisibleChoices(search?.clauses ?? [], useFilterContext());

  function undoDelete() {
    runAction('The search was not restored', () =>
      setSavedSearchDeleted(archive, id, false),
    );
  }

  function deleteSearch() {
    startJob('The search was not deleted', async () => {
      await setSavedSearchDeleted(archive, id, true);
      navigateBack();
      showToast('Saved search deleted', {label: 'Undo', onPress: undoDelete});
    });
  }

  return {
    isLoading: searches === undefined,
    search,
    menu: {
      summary: choices.map(choice => choice.label).join(' · '),
      onRename: (name: string) => renameSavedSearch(archive, id, name),
      onDelete: deleteSearch,
    },
  };
}
