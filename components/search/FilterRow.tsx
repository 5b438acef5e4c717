import {View} from 'react-native';

import type {FilterSheetState} from '@/hooks/search/useFilterSheet';
import {FILTERS, type FilterId} from '@/services/search/filters';

import DisclosureRow from './DisclosureRow';
import OptionChips from './OptionChips';

type Props = {sheet: FilterSheetState; filterId: FilterId};

/** A filter that shows its choices on request. */
export default function FilterRow({sheet, filterId}: Props) {
  const {toggleOpen} = sheet;
  const isOpen = sheet.openIds.includes(filterId);
  return (
    <View className={`border-b border-rule ${isOpen ? 'pb-2' : 'pb-0'}`}>
      <DisclosureRow
        label={FILTERS[filterId].label}
        choices={sheet.choices.filter(({filter}) => filter === filterId)}
        isOpen={isOpen}
        onPress={() => toggleOpen(filterId)}
      />
      {isOpen && <OptionChips sheet={sheet} filterId={filterId} isInRow />}
    </View>
  );
}
