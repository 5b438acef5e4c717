import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {getTermLabel, ITEM_TYPES} from '@/constants/vocabulary';
import {useIsDrawing} from '@/hooks/filing/useIsDrawing';
import type {StepFiling} from '@/hooks/filing/useStepFiling';

import CategoryButtons from './CategoryButtons';
import TypeButtons from './TypeButtons';

type Props = {heading: string; filing: StepFiling};

/** Type, category, then value. Items that have a type start at the category. */
export default function FilingSteps({heading, filing}: Props) {
  const {type, category} = filing;
  const isDrawing = useIsDrawing(filing.itemIds);

  if (type === null) {
    return (
      <View className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between">
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {isDrawing && (
            <AppText variant="note" tone="accent">
              Looks like a Graphic
            </AppText>
          )}
        </View>
        <TypeButtons
          isCompact
          suggestedType={isDrawing ? 'graphic' : undefined}
          onSelect={filing.selectType}
        />
      </View>
    );
  }
  return (
    <View key={category ?? type} className="gap-2">
      <BarTextScope>
        <ChipGroup>
          {category === null ? (
            ITEM_TYPES.map(option => (
              <Chip
                key={option}
                label={getTermLabel(option)}
                selected={option === type}
                onPress={() => filing.selectType(option)}
              />
            ))
          ) : (
            <Chip
              label={getTermLabel(category)}
              icon="chevron-back"
              selected
              onPress={() => filing.selectType(type)}
            />
          )}
        </ChipGroup>
      </BarTextScope>
      <CategoryButtons
        type={type}
        category={category}
        onSelect={
          category === null ? filing.selectCategory : filing.selectValue
        }
      />
    </View>
  );
}
