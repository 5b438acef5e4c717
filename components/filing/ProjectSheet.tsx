import {useState} from 'react';

import Chip from '@/components/common/Chip';
import Sheet from '@/components/common/Sheet';
import NewProjectDialog from '@/components/project/NewProjectDialog';
import {FIELD_LABELS} from '@/constants/fields';
import {useProjects} from '@/hooks/useProjects';
import {getCoverage} from '@/services/editing/selectionSummary';

import TermChips from './TermChips';

const NO_PROJECT = {id: '', label: 'No project'};

type Props = {
  /** The projects that the items are in now. */
  currentIds: (string | null)[];
  onSelect: (projectId: string | null) => void;
  onClose: () => void;
};

export default function ProjectSheet({currentIds, onSelect, onClose}: Props) {
  const projects = useProjects() ?? [];
  const [isCreating, setIsCreating] = useState(false);
  // An item keeps the id of a deleted project, which counts as no project.
  const selectedIds = currentIds.map(
    id => (projects.find(project => project.id === id) ?? NO_PROJECT).id,
  );

  function selectProject(id: string) {
    onClose();
    onSelect(id === NO_PROJECT.id ? null : id);
  }

  if (isCreating) {
    return (
      <NewProjectDialog
        onCreated={selectProject}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet title={FIELD_LABELS.project} closeLabel="Cancel" onClose={onClose}>
      <TermChips
        terms={[
          NO_PROJECT,
          ...projects.map(({id, name}) => ({id, label: name})),
        ]}
        isSelected={id => getCoverage(selectedIds, id)}
        onToggle={selectProject}
      >
        <Chip
          label="New project"
          icon="add"
          onPress={() => setIsCreating(true)}
        />
      </TermChips>
    </Sheet>
  );
}
