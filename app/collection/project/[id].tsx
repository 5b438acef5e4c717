import CollectionScreen from '@/components/browse/CollectionScreen';
import MissingCollection from '@/components/browse/MissingCollection';
import IconButton from '@/components/common/IconButton';
import ConflictNotice from '@/components/conflicts/ConflictNotice';
import ProjectEditSteps from '@/components/project/ProjectEditSteps';
import {useProjectScreen} from '@/hooks/browse/useProjectScreen';

export default function ProjectRoute() {
  const {isLoading, project, editor} = useProjectScreen();
  if (isLoading) return null;
  if (!project)
    return <MissingCollection title="This project has been deleted" />;
  return (
    <>
      <CollectionScreen
        title={project.name}
        scope={{projectId: project.id}}
        emptyMessage="Choose this project in the camera, or select references and tap Project."
        notice={
          <ConflictNotice
            type="project"
            id={project.id}
            className="max-w-[560px] px-5 pb-3"
          />
        }
        headerButton={
          <IconButton
            label="Edit project"
            icon="ellipsis-horizontal"
            onPress={() => editor.setStep('menu')}
            className="mr-1 bg-sheet"
          />
        }
      />
      <ProjectEditSteps project={project} editor={editor} />
    </>
  );
}
