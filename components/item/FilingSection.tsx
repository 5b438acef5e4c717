import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import FilingChips from '@/components/filing/FilingChips';
import TermChips from '@/components/filing/TermChips';
import {getTermLabel} from '@/constants/vocabulary';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import type {TagSectionState} from '@/hooks/item/useTagSections';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {
  getTermGroupLabel,
  listSiblingTerms,
} from '@/services/editing/termGroups';
import {listFilingIds} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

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
    const termIds = listFilingIds(hideDisabledFields(item, enabledFields));
    return (
      <TermChips
        label="Filed as"
        terms={termIds.map(id => ({id, label: getTermLabel(id)}))}
        isSelected={isSelected}
        onToggle={() => setExpanded(true)}
      >
        <Chip label="Change" onPress={() => setExpanded(true)} />
      </TermChips>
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
  const shownParentIds = [null, item.type, item.category];

  return (
    <>
      <FilingChips type={item.type} category={item.category} {...selection}>
        {isFiled && (
          <Button
            label="Done"
            variant="link"
            onPress={() => setExpanded(false)}
          />
        )}
      </FilingChips>
      {highlightedTerm &&
        !shownParentIds.includes(highlightedTerm.parentId) && (
          <TermChips
            label={`Refile under ${getTermGroupLabel(highlightedTerm)}`}
            terms={listSiblingTerms(highlightedTerm)}
            {...selection}
          />
        )}
    </>
  );
}
