import {useState} from 'react';

import {useProjects} from '@/hooks/useProjects';

import ProjectSheet, {type ProjectSelection} from './ProjectSheet';
import ValueRow from './ValueRow';

type Props = ProjectSelection & {label: string};

export default function ProjectRow({label, isSelected, onChange}: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = (useProjects() ?? [])
    .filter(({id}) => isSelected(id))
    .map(({id, name}) =>
      isSelected(id) === 'mixed' ? `${name} (some)` : name,
    );

  return (
    <>
      <ValueRow
        label={label}
        value={names.join(', ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ProjectSheet
          isSelected={isSelected}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
