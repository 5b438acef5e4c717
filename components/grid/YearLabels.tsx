import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {placeYearLabels, type GridLayout} from '@/services/browse/gridRows';

const MIN_SPACING = 26;

type Props = {layout: GridLayout; trackLength: number};

export default function YearLabels({layout, trackLength}: Props) {
  return (
    <>
      {placeYearLabels(layout, trackLength, MIN_SPACING).map(({year, y}) => (
        <View
          key={year}
          className="absolute right-11 mt-[13px] rounded-full bg-sheet px-2 py-0.5"
          style={{top: y}}
        >
          <AppText variant="mono" maxFontSizeMultiplier={1.2}>
            {year}
          </AppText>
        </View>
      ))}
    </>
  );
}
