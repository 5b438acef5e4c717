import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import SectionLabel from '@/components/common/SectionLabel';
import {COLOURS} from '@/constants/colours';
import type {FilterSheetState} from '@/hooks/search/useFilterSheet';
import {FILTERS} from '@/services/search/filters';

import ColourOption from './ColourOption';

type Props = {sheet: FilterSheetState};

export default function ColourChoices({sheet}: Props) {
  const options = sheet.listOptions('colour');
  if (options.length === 0) return null;

  function renderSwatch([colour, {swatch}]: [string, {swatch: string}]) {
    const option = options.find(({value}) => value === colour);
    return (
      option && (
        <ColourOption
          key={colour}
          {...sheet.optionActions}
          option={option}
          swatch={swatch}
        />
      )
    );
  }

  return (
    <View role="group" aria-label={FILTERS.colour.label} className="gap-1">
      <SectionLabel>{FILTERS.colour.label}</SectionLabel>
      <View className="-mx-5">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row px-3.5">
            {Object.entries(COLOURS).map(renderSwatch)}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
