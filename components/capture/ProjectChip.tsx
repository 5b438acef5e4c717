import {useState, type ReactNode} from 'react';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import type {IconName} from '@/components/common/Icon';
import Sheet from '@/components/common/Sheet';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import {useCameraStore} from '@/store/cameraStore';

const NO_PROJECT = {id: null, name: 'No project'};

type Props = {
  renderChip: (props: {
    label: string;
    icon: IconName;
    onPress: () => void;
  }) => ReactNode;
  onChange?: (projectId: string | null) => void;
};

/** Shows the project that new shots go into, and changes it with buttons. */
export default function ProjectChip({renderChip, onChange}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const projects = useProjects() ?? [];
  const {isFieldEnabled} = useEnabledFields();
  const projectId = useCameraStore(state => state.projectId);
  const updateOptions = useCameraStore(state => state.updateOptions);
  if (!isFieldEnabled('project') || projects.length === 0) return null;
  const selected = projects.find(({id}) => id === projectId) ?? NO_PROJECT;

  function selectProject(id: string | null) {
    setIsOpen(false);
    updateOptions({projectId: id});
    onChange?.(id);
  }

  return (
    <>
      {renderChip({
        label: selected.name,
        icon: 'folder-outline',
        onPress: () => setIsOpen(true),
      })}
      {isOpen && (
        <Sheet title="Project" onClose={() => setIsOpen(false)}>
          <ChipGroup>
            {[NO_PROJECT, ...projects].map(({id, name}) => (
              <Chip
                key={id ?? ''}
                label={name}
                selected={id === selected.id}
                onPress={() => selectProject(id)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
