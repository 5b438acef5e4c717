import IconButton from '@/components/common/IconButton';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {setSelected, type Selection} from '@/services/browse/selection';
import type {ItemQuery} from '@/services/search/itemQuery';
import type {Section} from '@/services/search/sorts';
import {listItemIds} from '@/services/search/timeline';

type Props = {
  query: ItemQuery;
  section: Section;
  label: string;
  selectedIds: Selection;
  onChangeSelection: (selection: Selection) => void;
};

export default function SectionSelectButton({
  query,
  section,
  label,
  selectedIds,
  onChangeSelection,
}: Props) {
  const {data: itemIds = []} = useBrowseQuery(
    ['sectionItemIds', query, section],
    archive => listItemIds(archive, {...query, section}),
  );
  const isLoaded = itemIds.length > 0;
  const isSelected = isLoaded && itemIds.every(id => selectedIds.has(id));

  return (
    <IconButton
      label={`${isSelected ? 'Deselect' : 'Select'} ${label}`}
      icon={isSelected ? 'checkmark-circle' : 'checkmark-circle-outline'}
      tone={isSelected ? 'accent' : 'soft'}
      disabled={!isLoaded}
      onPress={() =>
        onChangeSelection(setSelected(selectedIds, itemIds, !isSelected))
      }
    />
  );
}
