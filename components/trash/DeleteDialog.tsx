import Dialog from '@/components/common/Dialog';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {formatCount} from '@/utils/format';

type Props = {
  itemCount: number;
  onConfirm: () => void;
  onClose: () => void;
};

export default function DeleteDialog({itemCount, onConfirm, onClose}: Props) {
  const [subject, pronoun] =
    itemCount === 1
      ? ['this reference', 'it']
      : [formatCount(itemCount, 'reference'), 'them'];

  function confirmDelete() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={`Delete ${subject}?`}
      message={`This takes ${pronoun} off any Boards. Recently deleted keeps ${pronoun} for ${TRASH_RETENTION_DAYS} days.`}
      actions={[{label: 'Delete', variant: 'danger', onPress: confirmDelete}]}
      onClose={onClose}
    />
  );
}
