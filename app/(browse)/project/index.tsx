import LoadingRows from '@/components/browse/LoadingRows';
import NewProjectDialog from '@/components/project/NewProjectDialog';
import ProjectList from '@/components/project/ProjectList';
import {useProjectList} from '@/hooks/browse/useProjectList';

export default function ProjectListRoute() {
  const {list, isCreating, startCreating, finishCreating, cancelCreating} =
    useProjectList();
  if (!list) return <LoadingRows />;
  return (
    <>
      <ProjectList {...list} onNewProject={startCreating} />
      {isCreating && (
        <NewProjectDialog onCreated={finishCreating} onClose={cancelCreating} />
      )}
    </>
  );
}
