import {useState} from 'react';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import LinkRow from '@/components/common/LinkRow';
import NameDialog from '@/components/common/NameDialog';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';

type Props = {
  name: string;
  /** Its words and filters. */
  summary: string;
  onRename: (name: string) => Promise<void>;
  onDelete: () => void;
};

export default function SavedSearchMenu({
  name,
  summary,
  onRename,
  onDelete,
}: Props) {
  const [step, setStep] = useState<'menu' | 'rename' | null>(null);
  const closeStep = () => setStep(null);

  return (
    <>
      <IconButton
        label="Edit saved search"
        icon="ellipsis-horizontal"
        onPress={() => setStep('menu')}
        className="bg-sheet"
      />
      {step === 'menu' && (
        <Sheet title={name} onClose={closeStep}>
          <AppText tone="soft">{summary}</AppText>
          <RowList>
            <LinkRow
              label="Rename"
              icon="pencil-outline"
              onPress={() => setStep('rename')}
            />
            <LinkRow
              label="Delete saved search"
              icon="trash-outline"
              onPress={onDelete}
            />
          </RowList>
        </Sheet>
      )}
      {step === 'rename' && (
        <NameDialog
          title="Rename saved search"
          submitLabel="Save"
          errorTitle="The search was not renamed"
          storedName={name}
          onSubmit={newName => onRename(newName).then(closeStep)}
          onClose={closeStep}
        />
      )}
    </>
  );
}
