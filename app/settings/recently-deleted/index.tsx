import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import TrashActions from '@/components/trash/TrashActions';
import TrashGrid from '@/components/trash/TrashGrid';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {useTrash} from '@/hooks/trash/useTrash';

export default function RecentlyDeletedRoute() {
  const trash = useTrash();
  const {itemCount} = trash;

  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader title="Recently deleted" />
      {itemCount === 0 && (
        <EmptyState
          icon="trash-outline"
          title="Nothing here"
          message={`References that you delete stay here for ${TRASH_RETENTION_DAYS} days, in case you want them back.`}
        />
      )}
      {itemCount !== undefined && itemCount > 0 && (
        <>
          <TrashGrid
            itemCount={itemCount}
            selectedIds={trash.selectedIds}
            onToggle={trash.toggleItem}
          />
          <TrashActions trash={trash} />
        </>
      )}
    </SafeView>
  );
}
