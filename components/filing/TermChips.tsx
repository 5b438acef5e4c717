import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';

type Props = {
  label: string;
  terms: {id: string; label: string}[];
  isSelected: (termId: string) => boolean | 'mixed';
  onToggle: (termId: string) => void;
};

export default function TermChips({label, terms, isSelected, onToggle}: Props) {
  return (
    <ChipGroup label={label}>
      {terms.map(term => (
        <Chip
          key={term.id}
          label={term.label}
          selected={isSelected(term.id)}
          onPress={() => onToggle(term.id)}
        />
      ))}
    </ChipGroup>
  );
}
