import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import TermChips from '@/components/filing/TermChips';
import {FIELD_BY_TAG_FACET, FIELD_LABELS} from '@/constants/fields';
import {listTerms} from '@/constants/vocabulary';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import type {TagSectionState} from '@/hooks/item/useTagSections';
import type {Item} from '@/services/records/records';

type Props = TagSectionState & {item: Item; facet: 'material' | 'concept'};

/** The item's materials or concepts, and all of them once expanded. */
export default function TermSection({
  item,
  facet,
  isExpanded,
  setExpanded,
  highlightedTerm,
}: Props) {
  const {isSelected, onToggle} = useItemEditor(item).termSelection;
  const field = FIELD_BY_TAG_FACET[facet];

  return (
    <TermChips
      label={FIELD_LABELS[field]}
      terms={listTerms(facet).filter(term => isExpanded || isSelected(term.id))}
      highlightedId={highlightedTerm?.id}
      isSelected={isSelected}
      onToggle={termId => {
        // Expanding keeps a removed term on screen, one tap from being restored.
        setExpanded(true);
        onToggle(termId);
      }}
    >
      {isExpanded ? (
        <Button
          label="Done"
          variant="link"
          onPress={() => setExpanded(false)}
        />
      ) : (
        <Chip
          label="Add"
          icon="add"
          accessibleName={`Add ${field}`}
          onPress={() => setExpanded(true)}
        />
      )}
    </TermChips>
  );
}
