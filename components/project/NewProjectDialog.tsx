import NameDialog from '@/components/common/NameDialog';
import {useServices} from '@/hooks/useServices';
import {createProject} from '@/services/archive/projects';

type Props = {
  /** Called in place of `onClose`, so it must also unmount the dialog. */
  onCreated: (projectId: string) => void;
  onClose: () => void;
};

export default function NewProjectDialog({onCreated, onClose}: Props) {
  const {archive} = useServices();
  return (
    <NameDialog
      fieldLabel="Project name"
      errorTitle="The project was not saved"
      title="New project"
      submitLabel="Create"
      onSubmit={async name => onCreated(await createProject(archive, name))}
      onClose={onClose}
    />
  );
}
