import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import {useState} from 'react';
import {View} from 'react-native';

import type {FilterSheetState} from '@/hooks/search/useFilterSheet';
import {PINNED_FILTER_IDS, type FilterId} from '@/services/search/filters';

import DisclosureRow from './DisclosureRow';
import FilterRow from './FilterRow';

const MAIN_IDS: FilterId[] = [
  'category',
  'typology',
  'concept',
  'author',
  'decade',
];

type Props = {sheet: FilterSheetState};

/** The filters below Project. Any that is not placed is under "More filters". */
export default function FilterRows({sheet}: Props) {
  const [showsAll, setShowsAll] = useState(false);
  const mainIds = intersection(MAIN_IDS, sheet.filterIds);
  const otherIds = difference<FilterId>(
    sheet.filterIds,
    PINNED_FILTER_IDS,
    MAIN_IDS,
    ['project'],
  );

  return (
    <>
      {(showsAll ? [...mainIds, ...otherIds] : mainIds).map(id => (
        <FilterRow key={id} sheet={sheet} filterId={id} />
      ))}
      {!showsAll && (
        <View className="border-b border-rule">
          <DisclosureRow
            label="More filters"
            choices={sheet.choices.filter(({filter}) =>
              otherIds.some(id => id === filter),
            )}
            isOpen={false}
            onPress={() => setShowsAll(true)}
          />
        </View>
      )}
    </>
  );
}
