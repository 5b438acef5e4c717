import {useState} from 'react';

import AppText from '@/components/common/AppText';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import type {FilterSheetState} from '@/hooks/search/useFilterSheet';
import {FILTERS, type FilterId} from '@/services/search/filters';

import OptionChip from './OptionChip';

const COUNT_STEP = 60;

type Props = {
  sheet: FilterSheetState;
  filterId: FilterId;
  /** How many options show before "More". */
  initialCount?: number;
  /** The row above it has the filter's label. */
  isInRow?: boolean;
};

export default function OptionChips({
  sheet,
  filterId,
  initialCount = 16,
  isInRow = false,
}: Props) {
  const [shownCount, setShownCount] = useState(initialCount);
  const options = sheet.listOptions(filterId);
  const shownOptions = options.filter(
    (option, index) =>
      index < shownCount ||
      option.isSelected ||
      options.length === shownCount + 1,
  );

  if (options.length === 0) {
    return (
      isInRow && (
        <AppText variant="note" tone="soft">
          None among these references.
        </AppText>
      )
    );
  }
  return (
    <ChipGroup label={isInRow ? undefined : FILTERS[filterId].label}>
      {shownOptions.map(option => (
        <OptionChip
          key={option.value}
          {...sheet.optionActions}
          option={option}
        />
      ))}
      {shownOptions.length < options.length && (
        <Chip
          label="More"
          onPress={() => setShownCount(shownCount + COUNT_STEP)}
        />
      )}
    </ChipGroup>
  );
}
