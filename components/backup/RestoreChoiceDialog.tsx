import Dialog from '@/components/common/Dialog';
import type {RestoreQuestion} from '@/hooks/backup/useRestore';
import {describeCounts} from '@/services/archive/recordCounts';

type Props = {
  question: RestoreQuestion;
  submitAnswer: (isAccepted: boolean) => void;
};

export default function RestoreChoiceDialog({question, submitAnswer}: Props) {
  const {kind, counts} = question;
  const onPress = () => submitAnswer(true);

  if (kind === 'deleted') {
    return (
      <Dialog
        title={`${describeCounts(counts)} deleted since this backup`}
        message="What you bring back returns on every device that syncs this archive."
        actions={[{label: 'Bring them back', onPress}]}
        closeLabel="Leave deleted"
        onClose={() => submitAnswer(false)}
      />
    );
  }
  const scope = counts.settings ? ', your choice of fields included' : '';
  return (
    <Dialog
      title={`${describeCounts(counts) || 'Your choice of fields'} changed since this backup`}
      message={`Using the backup’s version replaces those edits${scope}. You can undo it.`}
      actions={[{label: "Use the backup's version", onPress}]}
      closeLabel="Keep my changes"
      onClose={() => submitAnswer(false)}
    />
  );
}
