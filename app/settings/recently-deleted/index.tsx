import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import ToastSlot from '@/components/common/ToastSlot';
import TrashActions from '@/components/trash/TrashActions';
import TrashGrid from '@/components/trash/TrashGrid';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {useTrash} from '@/hooks/trash/useTrash';

export default function RecentlyDeletedRoute() {
  const trash = useTrash();
  const {contents} = trash;

  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader title="Recently deleted" />
      {contents?.totalCount === 0 && (
        <EmptyState
          icon="trash-outline"
          title="Nothing here"
          message={`References, projects and Boards that you delete stay here for ${TRASH_RETENTION_DAYS} days, in case you want them back.`}
        />
      )}
      {contents && contents.totalCount > 0 && (
        <>
          <TrashGrid
            itemCount={contents.itemCount}
            collections={contents.collections}
            selectedIds={trash.selectedIds}
            onToggle={trash.toggleIds}
          />
          <ToastSlot />
          <TrashActions trash={trash} />
        </>
      )}
    </SafeView>
  );
}
