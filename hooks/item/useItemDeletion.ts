import {runAction, showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {trashItems} from '@/services/archive/items';
import {untrashItems} from '@/services/archive/trash';

/** Returns a function that moves the item to Recently deleted, with Undo. */
export function useItemDeletion(itemId: string) {
  const {archive} = useServices();

  function undoDeletion() {
    runAction('The reference was not restored', () =>
      untrashItems(archive, [itemId]),
    );
  }

  return () =>
    runAction('The reference was not deleted', async () => {
      await trashItems(archive, [itemId]);
      showToast('Moved to Recently deleted', {
        label: 'Undo',
        onPress: undoDeletion,
      });
    });
}
