import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import BulkTagPage from '@/components/bulkEdit/BulkTagPage';
import {useBulkActions} from '@/hooks/bulkEdit/useBulkActions';

import ShortcutRow from './ShortcutRow';

type Props = {itemIds: string[]};

export default function NameVisitRow({itemIds}: Props) {
  const {action, setAction, getFormProps, progressProps} =
    useBulkActions<'name'>(itemIds);

  return (
    <>
      <ShortcutRow
        label="Name this visit"
        description="Title, author, year, materials, project"
        icon="create-outline"
        onPress={() => setAction('name')}
      />
      {action && <BulkTagPage isVisit {...getFormProps('Named')} />}
      <BatchProgressDialog {...progressProps} />
    </>
  );
}
