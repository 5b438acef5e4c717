import {useState} from 'react';

import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import BulkProjectSheet from '@/components/bulkEdit/BulkProjectSheet';
import BulkRatingSheet from '@/components/bulkEdit/BulkRatingSheet';
import type {BulkSheetProps} from '@/components/bulkEdit/bulkSheetProps';
import BulkTagPage from '@/components/bulkEdit/BulkTagPage';
import BarButton from '@/components/common/BarButton';
import DeleteDialog from '@/components/trash/DeleteDialog';
import {useBulkEdit} from '@/hooks/bulkEdit/useBulkEdit';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useServices} from '@/hooks/useServices';
import {trashItems, updateItems} from '@/services/archive/items';

import type {SelectionActionProps} from './actionProps';

const ACTION_ICONS = {
  Tag: 'pricetag-outline',
  Project: 'folder-outline',
  Rate: 'star-outline',
  Delete: 'trash-outline',
} as const;

type EditAction = keyof typeof ACTION_ICONS;

export default function EditActions({itemIds, onDone}: SelectionActionProps) {
  const {archive} = useServices();
  const {isFieldEnabled} = useEnabledFields();
  const {progress, startBulkEdit, cancelBulkEdit} = useBulkEdit(
    itemIds,
    onDone,
  );
  const [openAction, setOpenAction] = useState<EditAction | null>(null);
  const closeAction = () => setOpenAction(null);

  const renderButton = (action: EditAction) => (
    <BarButton
      label={action}
      icon={ACTION_ICONS[action]}
      disabled={itemIds.length === 0}
      onPress={() => setOpenAction(action)}
    />
  );

  const getSheetProps = (verb: string): BulkSheetProps => ({
    itemIds,
    onClose: closeAction,
    onApply: patch => {
      // The form stays until the edit succeeds, so a failure loses no input.
      if (openAction !== 'Tag') closeAction();
      startBulkEdit(verb, ids => updateItems(archive, ids, patch));
    },
  });

  return (
    <>
      {renderButton('Tag')}
      {isFieldEnabled('project') && renderButton('Project')}
      {(isFieldEnabled('rating') || isFieldEnabled('favourite')) &&
        renderButton('Rate')}
      {renderButton('Delete')}

      {openAction === 'Tag' && <BulkTagPage {...getSheetProps('Tagged')} />}
      {openAction === 'Project' && (
        <BulkProjectSheet {...getSheetProps('Moved')} />
      )}
      {openAction === 'Rate' && <BulkRatingSheet {...getSheetProps('Rated')} />}
      {openAction === 'Delete' && (
        <DeleteDialog
          itemCount={itemIds.length}
          onConfirm={() =>
            startBulkEdit('Deleted', ids => trashItems(archive, ids))
          }
          onClose={closeAction}
        />
      )}
      <BatchProgressDialog
        title="Changing references"
        progress={progress}
        onCancel={cancelBulkEdit}
      />
    </>
  );
}
