import {useServices} from '@/hooks/useServices';
import {createProject} from '@/services/archive/projects';

import ProjectNameDialog from './ProjectNameDialog';

type Props = {
  /** Called in place of `onClose`, so it must also unmount the dialog. */
  onCreated: (projectId: string) => void;
  onClose: () => void;
};

export default function NewProjectDialog({onCreated, onClose}: Props) {
  const {archive} = useServices();
  return (
    <ProjectNameDialog
      title="New project"
      submitLabel="Create"
      onSubmit={async name => onCreated(await createProject(archive, name))}
      onClose={onClose}
    />
  );
}
