import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';

export type TermSelection = {
  isSelected: (termId: string) => boolean | 'mixed';
  onToggle: (termId: string) => void;
};

type Props = TermSelection & {
  label: string;
  terms: {id: string; label: string}[];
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
