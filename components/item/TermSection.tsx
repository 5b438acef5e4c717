import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import TermChips from '@/components/filing/TermChips';
import {FIELD_BY_TAG_FACET, FIELD_LABELS} from '@/constants/fields';
import {listTerms} from '@/constants/vocabulary';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import type {TagSectionState} from '@/hooks/item/useTagSections';
import type {Item} from '@/services/records/records';

import SavedTagChips from './SavedTagChips';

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

  if (!isExpanded) {
    return (
      <SavedTagChips
        label={FIELD_LABELS[field]}
        tags={listTerms(facet).filter(term => isSelected(term.id))}
        onRemove={onToggle}
      >
        <Chip
          label="Add"
          icon="add"
          accessibleName={`Add ${field}`}
          onPress={() => setExpanded(true)}
        />
      </SavedTagChips>
    );
  }
  return (
    <TermChips
      label={FIELD_LABELS[field]}
      terms={listTerms(facet)}
      highlightedId={highlightedTerm?.id}
      isSelected={isSelected}
      onToggle={onToggle}
    >
      <Button label="Done" variant="link" onPress={() => setExpanded(false)} />
    </TermChips>
  );
}
