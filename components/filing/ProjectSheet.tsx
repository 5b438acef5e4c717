import {useState} from 'react';

import Chip from '@/components/common/Chip';
import Sheet from '@/components/common/Sheet';
import NewProjectDialog from '@/components/project/NewProjectDialog';
import {FIELD_LABELS} from '@/constants/fields';
import {useProjects} from '@/hooks/useProjects';
import type {ProjectChanges} from '@/services/editing/projectEdits';
import type {Coverage} from '@/services/editing/selectionSummary';

import TermChips from './TermChips';

export type ProjectSelection = {
  isSelected: (projectId: string) => Coverage;
  onChange: (changes: ProjectChanges) => void;
};

type Props = ProjectSelection & {closeLabel?: string; onClose: () => void};

/** Each chip adds to or takes out of one project, and leaves the others. */
export default function ProjectSheet({
  isSelected,
  onChange,
  ...sheetProps
}: Props) {
  const projects = useProjects() ?? [];
  const [isCreating, setIsCreating] = useState(false);
  const currentProjects = projects.filter(({id}) => isSelected(id));

  function addToNewProject(projectId: string) {
    setIsCreating(false);
    onChange({[projectId]: true});
  }

  function clearProjects() {
    onChange(Object.fromEntries(currentProjects.map(({id}) => [id, false])));
  }

  if (isCreating) {
    return (
      <NewProjectDialog
        onCreated={addToNewProject}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet title={FIELD_LABELS.project} {...sheetProps}>
      <TermChips
        terms={projects.map(({id, name}) => ({id, label: name}))}
        isSelected={isSelected}
        onToggle={id => onChange({[id]: isSelected(id) !== true})}
      >
        <Chip
          label="No project"
          selected={currentProjects.length === 0}
          onPress={clearProjects}
        />
        <Chip
          label="New project"
          icon="add"
          onPress={() => setIsCreating(true)}
        />
      </TermChips>
    </Sheet>
  );
}
