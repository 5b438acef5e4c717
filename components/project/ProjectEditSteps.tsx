import Dialog from '@/components/common/Dialog';
import LinkRow from '@/components/common/LinkRow';
import NameDialog from '@/components/common/NameDialog';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import SendProjectSheet from '@/components/export/SendProjectSheet';
import ItemPicker from '@/components/selection/ItemPicker';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import type {ProjectEditor} from '@/hooks/browse/useProjectScreen';
import type {Project} from '@/services/records/records';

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
              label="Description"
              icon="document-text-outline"
              onPress={() => setStep('description')}
            />
            <LinkRow
              label="Set cover"
              icon="image-outline"
              onPress={() => setStep('cover')}
            />
            <LinkRow
              label="Send project"
              icon="share-outline"
              onPress={() => setStep('send')}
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
        <NameDialog
          fieldLabel="Project name"
          errorTitle="The project was not saved"
          title="Rename project"
          submitLabel="Save"
          storedName={project.name}
          onSubmit={editor.saveName}
          onClose={closeStep}
        />
      );
    case 'description':
      return (
        <NameDialog
          errorTitle="The description was not saved"
          title={project.name}
          fieldLabel="Description"
          multiline
          submitLabel="Save"
          storedName={project.description}
          onSubmit={editor.saveDescription}
          onClose={closeStep}
        />
      );
    case 'cover':
      return (
        <ItemPicker
          title="Choose a cover"
          query={{projectId: project.id}}
          emptyMessage="Add references to this project, then choose one as its cover."
          onPick={editor.saveCover}
          onClose={closeStep}
        />
      );
    case 'send':
      return <SendProjectSheet projectId={project.id} onClose={closeStep} />;
    case 'delete':
      return (
        <Dialog
          title={`Delete “${project.name}”?`}
          message={`Its references stay in your archive. Recently deleted keeps the project for ${TRASH_RETENTION_DAYS} days.`}
          actions={[
            {label: 'Delete', variant: 'danger', onPress: editor.confirmDelete},
          ]}
          onClose={closeStep}
        />
      );
  }
}
