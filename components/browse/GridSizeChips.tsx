import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {useGridColumns} from '@/hooks/browse/useGridColumns';

/** Does what a pinch on the grid does. */
export default function GridSizeChips() {
  const {columnCounts, columnCount, setDensityIndex} = useGridColumns();
  return (
    <ChipGroup label="Grid size">
      {columnCounts.map((count, index) => (
        <Chip
          key={count}
          label={`${count} columns`}
          selected={count === columnCount}
          onPress={() => setDensityIndex(index)}
        />
      ))}
    </ChipGroup>
  );
}
