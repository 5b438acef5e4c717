import {View} from 'react-native';

import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import BulkProjectSheet from '@/components/bulkEdit/BulkProjectSheet';
import Button from '@/components/common/Button';
import {useBulkActions} from '@/hooks/bulkEdit/useBulkActions';
import {openImportedToFile} from '@/hooks/filing/useFilingScope';
import {useUnfiledCount} from '@/hooks/filing/useUnfiledCount';
import {useEnabledFields} from '@/hooks/useEnabledFields';

type Props = {
  itemIds: string[];
  /** Closes the import summary. */
  onDone: () => void;
};

export default function ImportedActions({itemIds, onDone}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  const unfiledCount = useUnfiledCount({ids: itemIds});
  const {action, setAction, getFormProps, progressProps} =
    useBulkActions<'project'>(itemIds);
  if (itemIds.length === 0) return null;

  function startFiling() {
    onDone();
    openImportedToFile(itemIds);
  }

  return (
    <View className="-mb-3 mt-2 gap-2">
      {unfiledCount !== 0 && (
        <Button label="File these" onPress={startFiling} />
      )}
      {isFieldEnabled('project') && (
        <Button
          label="Add to project"
          variant="secondary"
          onPress={() => setAction('project')}
        />
      )}
      {action && <BulkProjectSheet {...getFormProps('Added')} />}
      <BatchProgressDialog {...progressProps} />
    </View>
  );
}
