import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import ContextChips from '@/components/filing/ContextChips';
import FilingChips from '@/components/filing/FilingChips';
import RefileChips from '@/components/filing/RefileChips';
import {getTermLabel} from '@/constants/vocabulary';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import type {TagSectionState} from '@/hooks/item/useTagSections';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {listContextIds, listFilingIds} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

import SavedTagChips from './SavedTagChips';

type Props = TagSectionState & {item: Item};

/** Collapses to the chosen terms only once the item is filed. */
export default function FilingSection({
  item,
  isExpanded,
  setExpanded,
  highlightedTerm,
}: Props) {
  const {enabledFields} = useEnabledFields();
  const {isSelected, onToggle} = useItemEditor(item).termSelection;
  const isFiled = item.status === 'filed';

  if (isFiled && !isExpanded) {
    const visibleItem = hideDisabledFields(item, enabledFields);
    const termIds = [
      ...listFilingIds(visibleItem),
      ...listContextIds(visibleItem),
    ];
    return (
      <SavedTagChips
        label="Filed as"
        tags={termIds.map(id => ({id, label: getTermLabel(id)}))}
        onRemove={onToggle}
      >
        <Chip label="Change" onPress={() => setExpanded(true)} />
      </SavedTagChips>
    );
  }

  const selection = {
    isSelected,
    highlightedId: highlightedTerm?.id,
    onToggle: (termId: string) => {
      setExpanded(true);
      onToggle(termId);
    },
  };
  // An untagged item starts with the types alone.
  const showsContext =
    isExpanded || item.type !== null || listContextIds(item).length > 0;

  return (
    <>
      <FilingChips
        type={item.type}
        category={item.category}
        showsTypology={showsContext}
        {...selection}
      >
        {isFiled && (
          <Button
            label="Done"
            variant="link"
            onPress={() => setExpanded(false)}
          />
        )}
      </FilingChips>
      <RefileChips
        term={highlightedTerm}
        type={item.type}
        category={item.category}
        {...selection}
      />
      {showsContext && <ContextChips field="room" {...selection} />}
    </>
  );
}
