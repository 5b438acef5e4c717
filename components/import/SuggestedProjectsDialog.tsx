import xor from 'lodash/xor';
import {useState} from 'react';

import Dialog from '@/components/common/Dialog';
import PagedRowList from '@/components/common/PagedRowList';
import SwitchRow from '@/components/common/SwitchRow';
import type {SuggestedProject} from '@/services/intake/import/suggestedProjects';
import {formatCount} from '@/utils/format';

type Props = {
  suggestions: SuggestedProject[];
  onAccept: (chosen: SuggestedProject[]) => void;
  onClose: () => void;
};

export default function SuggestedProjectsDialog({
  suggestions,
  onAccept,
  onClose,
}: Props) {
  const [chosen, setChosen] = useState<SuggestedProject[]>([]);
  const acceptAction = {
    label:
      chosen.length > 0
        ? `Make ${formatCount(chosen.length, 'project')}`
        : 'Make projects',
    disabled: chosen.length === 0,
    onPress() {
      onClose();
      onAccept(chosen);
    },
  };

  return (
    <Dialog
      title="Projects from folders"
      message="Each takes its subfolders too, and joins a project of the same name."
      actions={[acceptAction]}
      onClose={onClose}
    >
      <PagedRowList
        values={suggestions}
        renderRow={suggestion => (
          <SwitchRow
            key={suggestion.directoryPath}
            label={suggestion.name}
            description={formatCount(suggestion.itemIds.length, 'reference')}
            value={chosen.includes(suggestion)}
            onChange={() => setChosen(current => xor(current, [suggestion]))}
          />
        )}
      />
    </Dialog>
  );
}
