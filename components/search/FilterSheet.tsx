import {useWindowDimensions, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import Sheet from '@/components/common/Sheet';
import {useScreenResults} from '@/hooks/browse/useGridResults';
import {useFilterSheet} from '@/hooks/search/useFilterSheet';
import {useViewOptions} from '@/hooks/search/useViewOptions';
import {formatCount} from '@/utils/format';

import ColourChoices from './ColourChoices';
import FilterRow from './FilterRow';
import FilterRows from './FilterRows';
import OptionChips from './OptionChips';
import RatingChoices from './RatingChoices';
import ViewOptions from './ViewOptions';

// Below this, Materials and Colour would push Project out of view.
const MIN_ROOMY_HEIGHT = 740;

type Props = {onClose: () => void};

export default function FilterSheet({onClose}: Props) {
  const sheet = useFilterSheet();
  const viewOptions = useViewOptions();
  const results = useScreenResults();
  const {height, fontScale} = useWindowDimensions();
  if (!sheet.isLoaded || !results) return null;

  const isRoomy = height / fontScale >= MIN_ROOMY_HEIGHT;
  const appearanceFilters = (
    <>
      {sheet.filterIds.includes('material') && (
        <OptionChips sheet={sheet} filterId="material" initialCount={5} />
      )}
      <ColourChoices sheet={sheet} />
    </>
  );
  const header = (
    <View className="flex-row flex-wrap items-center justify-end">
      <AppText role="heading" variant="heading" className="mr-3">
        Filter
      </AppText>
      <View className="grow items-start">
        <Chip
          label="Not"
          selected={sheet.isNegating}
          onPress={() => sheet.setIsNegating(!sheet.isNegating)}
        />
      </View>
      <Button
        label="Clear filters"
        variant="link"
        disabled={sheet.choices.length === 0}
        onPress={sheet.clearChoices}
      />
      <Button label="Done" variant="link" onPress={onClose} className="-mr-2" />
    </View>
  );
  const footer = (
    <Button
      label={`Show ${formatCount(results.itemCount, 'reference')}`}
      onPress={onClose}
    />
  );

  return (
    <Sheet title="Filter" header={header} footer={footer} onClose={onClose}>
      <OptionChips sheet={sheet} filterId="type" />
      {isRoomy && appearanceFilters}
      <RatingChoices sheet={sheet} />
      <View className="-mt-2">
        {sheet.filterIds.includes('project') && (
          <FilterRow sheet={sheet} filterId="project" />
        )}
        {!isRoomy && <View className="gap-3 pt-3">{appearanceFilters}</View>}
        <FilterRows sheet={sheet} />
      </View>
      <ViewOptions {...viewOptions} />
    </Sheet>
  );
}
