import Dialog from '@/components/common/Dialog';
import ImportedActions from '@/components/filing/ImportedActions';
import {useUndoImport} from '@/hooks/import/useUndoImport';
import {
  listImportedItemIds,
  type ImportSummary,
} from '@/services/intake/import/outcomes';
import {useImportStore} from '@/store/importStore';

import LibraryAccessNote from './LibraryAccessNote';
import OutcomeRow from './OutcomeRow';
import SuggestedProjects from './SuggestedProjects';
import {getSummaryMessage, getSummaryTitle, groupOutcomes} from './summaryText';

type Props = {summary: ImportSummary};

export default function ImportSummaryDialog({summary}: Props) {
  const dismissSummary = useImportStore(state => state.dismissSummary);
  const {canUndo, isUndoing, undoImport} = useUndoImport(summary);
  const undoAction = {
    label: isUndoing ? 'Undoing…' : 'Undo',
    variant: 'link',
    disabled: isUndoing,
    onPress: undoImport,
  } as const;

  return (
    <Dialog
      title={getSummaryTitle(summary)}
      message={getSummaryMessage(summary)}
      actions={canUndo ? [undoAction] : []}
      closeLabel="Done"
      onClose={dismissSummary}
    >
      {groupOutcomes(summary).map(group => (
        <OutcomeRow key={`${group.status}:${group.reason}`} group={group} />
      ))}
      {summary.hasLostLocations && (
        <LibraryAccessNote message="Android removes locations from photos chosen this way. Allow access to photos to keep them." />
      )}
      <SuggestedProjects summary={summary} />
      <ImportedActions
        itemIds={listImportedItemIds(summary)}
        onDone={dismissSummary}
      />
    </Dialog>
  );
}
