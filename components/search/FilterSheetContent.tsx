import {useWindowDimensions, View} from 'react-native';

import {useFilterSheet} from '@/hooks/search/useFilterSheet';
import type {FilterSheetView} from '@/hooks/search/useFilterSheetView';

import ColourChoices from './ColourChoices';
import FilterRow from './FilterRow';
import FilterRows from './FilterRows';
import OptionChips from './OptionChips';
import RatingChoices from './RatingChoices';
import ViewOptions from './ViewOptions';

// Below this, Materials and Colour would push Project out of view.
const MIN_ROOMY_HEIGHT = 740;

type Props = {view: FilterSheetView};

export default function FilterSheetContent({view}: Props) {
  const sheet = useFilterSheet(view);
  const {height, fontScale} = useWindowDimensions();
  const isRoomy = height / fontScale >= MIN_ROOMY_HEIGHT;
  const appearanceFilters = (
    <>
      {sheet.filterIds.includes('material') && (
        <OptionChips sheet={sheet} filterId="material" initialCount={5} />
      )}
      <ColourChoices sheet={sheet} />
    </>
  );

  return (
    <>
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
      <ViewOptions />
    </>
  );
}
