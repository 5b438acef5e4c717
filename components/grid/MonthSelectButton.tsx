import IconButton from '@/components/common/IconButton';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {setSelected, type Selection} from '@/services/browse/selection';
import type {ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';
import {formatMonth} from '@/utils/dates';

type Props = {
  query: ItemQuery;
  month: string;
  selectedIds: Selection;
  onChangeSelection: (selection: Selection) => void;
};

export default function MonthSelectButton({
  query,
  month,
  selectedIds,
  onChangeSelection,
}: Props) {
  const {data: itemIds = []} = useBrowseQuery(
    ['monthItemIds', query, month],
    archive => listItemIds(archive, {...query, month}),
  );
  const isLoaded = itemIds.length > 0;
  const isSelected = isLoaded && itemIds.every(id => selectedIds.has(id));

  return (
    <IconButton
      label={`${isSelected ? 'Deselect' : 'Select'} ${formatMonth(month)}`}
      icon={isSelected ? 'checkmark-circle' : 'checkmark-circle-outline'}
      tone={isSelected ? 'accent' : 'soft'}
      disabled={!isLoaded}
      onPress={() =>
        onChangeSelection(setSelected(selectedIds, itemIds, !isSelected))
      }
    />
  );
}
