import isEmpty from 'lodash/isEmpty';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useFilterChips} from '@/hooks/browse/useFilterChips';
import {useScreenResults} from '@/hooks/browse/useGridResults';
import {formatCount} from '@/utils/format';

import ChipRow from './ChipRow';
import RemovableChip from './RemovableChip';
import SaveSearchButton from './SaveSearchButton';

type Props = {
  showsCount: boolean;
  /** After those of the active filters. */
  chips?: ReactElement[];
};

/** Under a search field: how its words were read, and the active filters. */
export default function SearchSummary({showsCount, chips = []}: Props) {
  const query = useActiveQuery();
  const results = useScreenResults();
  const filterChips = useFilterChips();

  const chipRow = (showsCount || filterChips.length + chips.length > 0) && (
    <ChipRow>
      {showsCount && (
        <AppText aria-live="polite" variant="mono" tone="soft">
          {results && formatCount(results.itemCount, 'reference')}
        </AppText>
      )}
      {filterChips.map(({key, label, remove}) => (
        <RemovableChip key={key} label={label} onRemove={remove} />
      ))}
      {chips}
    </ChipRow>
  );
  const reading = (
    <AppText variant="note" tone="soft" numberOfLines={2} className="pl-5">
      {results?.reading}
    </AppText>
  );

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1">{query.text ? reading : chipRow}</View>
        {!isEmpty(query) && <SaveSearchButton />}
      </View>
      {query.text !== undefined && chipRow}
    </>
  );
}
