import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import Button from '@/components/common/Button';
import NameDialog from '@/components/common/NameDialog';
import {useRename} from '@/hooks/browse/useRename';
import type {SharedName} from '@/services/browse/sharedNames';

export default function RenameButton({kind, name}: SharedName) {
  const {isOpen, setIsOpen, submitName, progress, cancelRename} = useRename({
    kind,
    name,
  });
  return (
    <>
      <Button label="Rename" variant="link" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NameDialog
          title={`Rename ${kind}`}
          message={`It changes in every reference. Use the name of another ${kind} to merge the two.`}
          submitLabel="Save"
          errorTitle="Nothing was renamed"
          initialName={name}
          onSubmit={submitName}
          onClose={() => setIsOpen(false)}
        />
      )}
      <BatchProgressDialog
        title="Renaming"
        progress={progress}
        onCancel={cancelRename}
      />
    </>
  );
}
