import {View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';
import type {FilterSheetState, Option} from '@/hooks/search/useFilterSheet';
import {FLAG_VALUE} from '@/services/search/filterKinds';
import {FILTERS, RATINGS, type FilterId} from '@/services/search/filters';
import {formatCount} from '@/utils/format';

import OptionChip from './OptionChip';
import StarOption from './StarOption';

type Props = {sheet: FilterSheetState};

/** Stars and Favourites keep their places, even with no results. */
export default function RatingChoices({sheet}: Props) {
  const selected = sheet.choices.find(
    ({filter, isNegated}) => filter === 'rating' && !isNegated,
  );

  function getOption(filter: FilterId, value: string): Option {
    const option = sheet
      .listOptions(filter)
      .find(other => other.value === value);
    const {label} = FILTERS[filter];
    const itemCount = sheet.isNegating ? undefined : 0;
    return (
      option ?? {
        filter,
        value,
        label,
        itemCount,
        isNegated: false,
        isSelected: false,
      }
    );
  }

  function renderStar(rating: string) {
    const option = getOption('rating', rating);
    const label = option.isNegated
      ? option.label
      : formatCount(Number(rating), 'star');
    const isFilled = selected !== undefined && rating <= selected.value;
    return (
      <StarOption
        key={rating}
        {...sheet.optionActions}
        option={{...option, label}}
        isFilled={isFilled}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap items-end justify-between">
      {sheet.filterIds.includes('rating') && (
        <View role="group" aria-label={FILTERS.rating.label} className="gap-1">
          <SectionLabel>{FILTERS.rating.label}</SectionLabel>
          <View className="-mx-2.5 flex-row">{RATINGS.map(renderStar)}</View>
        </View>
      )}
      {sheet.filterIds.includes('favourite') && (
        <OptionChip
          {...sheet.optionActions}
          option={getOption('favourite', FLAG_VALUE)}
        />
      )}
    </View>
  );
}
