import Chip from '@/components/common/Chip';

type Props = {label: string; onRemove: () => void};

export default function RemovableChip({label, onRemove}: Props) {
  return (
    <Chip
      label={label}
      accessibleName={`Remove filter: ${label}`}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
