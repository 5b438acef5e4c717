import {router} from 'expo-router';

import CollectionScreen from '@/components/browse/CollectionScreen';
import MissingCollection from '@/components/browse/MissingCollection';
import IconButton from '@/components/common/IconButton';
import ProjectEditSteps from '@/components/project/ProjectEditSteps';
import ProjectSummary from '@/components/project/ProjectSummary';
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
        notice={<ProjectSummary project={project} />}
        headerButton={
          <>
            <IconButton
              label="Present"
              icon="play-outline"
              onPress={() => router.push(`/present/project/${project.id}`)}
            />
            <IconButton
              label="Edit project"
              icon="ellipsis-horizontal"
              onPress={() => editor.setStep('menu')}
            />
          </>
        }
      />
      <ProjectEditSteps project={project} editor={editor} />
    </>
  );
}
