import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import SwitchRow from '@/components/common/SwitchRow';
import {useGridColumns} from '@/hooks/browse/useGridColumns';
import {useViewOptions} from '@/hooks/search/useViewOptions';
import {SORTS} from '@/services/search/sorts';

const WHOLE_PICTURE_SIZES = ['Large', 'Medium', 'Small'];

/** Grid size does what a pinch on the grid does. */
export default function ViewOptions() {
  const {
    sortIds,
    sortId,
    setSortId,
    showsWholePictures,
    setShowsWholePictures,
  } = useViewOptions();
  const {columnCounts, densityIndex, setDensityIndex} = useGridColumns();
  const sizeLabels = showsWholePictures
    ? WHOLE_PICTURE_SIZES
    : columnCounts.map(count => `${count} columns`);

  return (
    <>
      <ChipGroup label="Sort by">
        {sortIds.map(id => (
          <Chip
            key={id}
            label={SORTS[id].label}
            selected={id === sortId}
            onPress={() => setSortId(id)}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Grid size">
        {sizeLabels.map((label, index) => (
          <Chip
            key={label}
            label={label}
            selected={index === densityIndex}
            onPress={() => setDensityIndex(index)}
          />
        ))}
      </ChipGroup>
      <SwitchRow
        label="Whole pictures"
        description="Uncropped, with titles"
        value={showsWholePictures}
        onChange={setShowsWholePictures}
      />
    </>
  );
}
