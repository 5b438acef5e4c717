import Dialog from '@/components/common/Dialog';
import {useProjectLink} from '@/hooks/capture/useProjectLink';

/** Asks before creating the project that a capture link names. */
export default function ProjectLinkDialog() {
  const {unknownName, confirmProject, declineProject} = useProjectLink();
  if (unknownName === null) return null;
  return (
    <Dialog
      title={`Create “${unknownName}”?`}
      message="There is no project with this name yet. If you create it, your next shots are filed there."
      actions={[{label: 'Create', onPress: () => confirmProject(unknownName)}]}
      onClose={declineProject}
    />
  );
}
