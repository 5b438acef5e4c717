import FirstLaunch from '@/components/browse/FirstLaunch';
import NoMatches from '@/components/browse/NoMatches';
import SelectableGrid from '@/components/selection/SelectableGrid';
import {useScopedQuery} from '@/hooks/browse/useActiveQuery';
import {useArchiveItemCount} from '@/hooks/browse/useGridResults';

export default function TimeRoute() {
  const query = useScopedQuery();
  const isArchiveEmpty = useArchiveItemCount() === 0;
  return (
    <SelectableGrid
      query={query}
      restoresPosition
      emptyState={isArchiveEmpty ? <FirstLaunch /> : <NoMatches />}
    />
  );
}
