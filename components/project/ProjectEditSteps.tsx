import Dialog from '@/components/common/Dialog';
import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import type {ProjectEditor} from '@/hooks/browse/useProjectScreen';
import type {Project} from '@/services/records/records';

import CoverPicker from './CoverPicker';
import ProjectNameDialog from './ProjectNameDialog';

type Props = {project: Project; editor: ProjectEditor};

/** The sheet or dialog for the editor's current step. */
export default function ProjectEditSteps({project, editor}: Props) {
  const {step, setStep, closeStep} = editor;
  switch (step) {
    case null:
      return null;
    case 'menu':
      return (
        <Sheet title={project.name} onClose={closeStep}>
          <RowList>
            <LinkRow
              label="Rename"
              icon="pencil-outline"
              onPress={() => setStep('rename')}
            />
            <LinkRow
              label="Set cover"
              icon="image-outline"
              onPress={() => setStep('cover')}
            />
            <LinkRow
              label="Delete project"
              icon="trash-outline"
              onPress={() => setStep('delete')}
            />
          </RowList>
        </Sheet>
      );
    case 'rename':
      return (
        <ProjectNameDialog
          title="Rename project"
          submitLabel="Save"
          initialName={project.name}
          onSubmit={editor.saveName}
          onClose={closeStep}
        />
      );
    case 'cover':
      return (
        <CoverPicker
          projectId={project.id}
          onPick={editor.saveCover}
          onClose={closeStep}
        />
      );
    case 'delete':
      return (
        <Dialog
          title={`Delete “${project.name}”?`}
          message="Its references stay in your archive."
          actions={[
            {label: 'Delete', variant: 'danger', onPress: editor.confirmDelete},
          ]}
          onClose={closeStep}
        />
      );
  }
}
