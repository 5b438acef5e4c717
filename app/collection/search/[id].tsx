import CollectionScreen from '@/components/browse/CollectionScreen';
import MissingCollection from '@/components/browse/MissingCollection';
import SavedSearchMenu from '@/components/search/SavedSearchMenu';
import {useSavedSearchScreen} from '@/hooks/search/useSavedSearchScreen';

export default function SavedSearchRoute() {
  const {isLoading, search, menu} = useSavedSearchScreen();
  if (isLoading) return null;
  if (!search)
    return <MissingCollection title="This search has been deleted" />;
  return (
    <CollectionScreen
      key={search.id}
      title={search.name}
      scope={{clauses: search.clauses}}
      savedSearchId={search.id}
      emptyMessage="References appear here when they match this search."
      headerButton={<SavedSearchMenu name={search.name} {...menu} />}
    />
  );
}
