import Chip from '@/components/common/Chip';
import type {FilterSheetState, Option} from '@/hooks/search/useFilterSheet';
import {formatNumber} from '@/utils/format';

type Props = {sheet: FilterSheetState; option: Option};

export default function OptionChip({sheet, option}: Props) {
  const {label, itemCount, isSelected} = option;
  return (
    <Chip
      label={label}
      detail={itemCount === undefined ? undefined : formatNumber(itemCount)}
      selected={isSelected}
      onPress={() => sheet.toggleChoice(option)}
      onLongPress={() => sheet.negateChoice(option)}
    />
  );
}
