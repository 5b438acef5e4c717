import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import BulkProjectSheet from '@/components/bulkEdit/BulkProjectSheet';
import BulkRatingSheet from '@/components/bulkEdit/BulkRatingSheet';
import BulkTagPage from '@/components/bulkEdit/BulkTagPage';
import BarButton from '@/components/common/BarButton';
import DeleteDialog from '@/components/trash/DeleteDialog';
import {useBulkActions} from '@/hooks/bulkEdit/useBulkActions';
import {useBulkEdit} from '@/hooks/bulkEdit/useBulkEdit';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useServices} from '@/hooks/useServices';
import {trashItems} from '@/services/archive/items';

import type {SelectionActionProps} from './actionProps';

const ACTION_ICONS = {
  Tag: 'pricetag-outline',
  Project: 'folder-outline',
  Rate: 'star-outline',
  Delete: 'trash-outline',
} as const;

type EditAction = keyof typeof ACTION_ICONS;

/** The selection stays after each action but Delete. */
export default function EditActions({itemIds, onDone}: SelectionActionProps) {
  const {archive} = useServices();
  const {isFieldEnabled} = useEnabledFields();
  const {
    action: openAction,
    setAction,
    closeAction,
    getFormProps,
    progressProps,
  } = useBulkActions<EditAction>(itemIds);
  const deletion = useBulkEdit(itemIds, onDone);

  const renderButton = (action: EditAction) => (
    <BarButton
      label={action}
      icon={ACTION_ICONS[action]}
      disabled={itemIds.length === 0}
      onPress={() => setAction(action)}
    />
  );

  return (
    <>
      {renderButton('Tag')}
      {isFieldEnabled('project') && renderButton('Project')}
      {(isFieldEnabled('rating') || isFieldEnabled('favourite')) &&
        renderButton('Rate')}
      {renderButton('Delete')}

      {openAction === 'Tag' && <BulkTagPage {...getFormProps('Tagged')} />}
      {openAction === 'Project' && (
        <BulkProjectSheet {...getFormProps('Added')} />
      )}
      {openAction === 'Rate' && <BulkRatingSheet {...getFormProps('Rated')} />}
      {openAction === 'Delete' && (
        <DeleteDialog
          itemCount={itemIds.length}
          onConfirm={() =>
            deletion.startBulkEdit('Deleted', ids => trashItems(archive, ids))
          }
          onClose={closeAction}
        />
      )}
      <BatchProgressDialog {...progressProps} />
      <BatchProgressDialog
        title="Deleting references"
        progress={deletion.progress}
        onCancel={deletion.cancelBulkEdit}
      />
    </>
  );
}
