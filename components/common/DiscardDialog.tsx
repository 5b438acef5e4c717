import Dialog from './Dialog';

type Props = {onDiscard: () => void; onClose: () => void};

export default function DiscardDialog({onDiscard, onClose}: Props) {
  return (
    <Dialog
      title="Discard these changes?"
      message="They have not been applied yet."
      actions={[{label: 'Discard', variant: 'danger', onPress: onDiscard}]}
      closeLabel="Keep editing"
      onClose={onClose}
    />
  );
}
