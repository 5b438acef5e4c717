import {View} from 'react-native';

import SearchField from '@/components/common/SearchField';
import SelectButton from '@/components/selection/SelectButton';
import {useArchiveItemCount} from '@/hooks/browse/useGridResults';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useFilterStore} from '@/store/filterStore';

import FilterButton from './FilterButton';

type Props = {onStartSelecting: () => void};

export default function SearchBar({onStartSelecting}: Props) {
  const text = useFilterStore(state => state.filters.text ?? '');
  const updateFilters = useFilterStore(state => state.updateFilters);
  const isArchiveEmpty = useArchiveItemCount() === 0;
  const fill = useIsTablet() ? 'bg-paper' : 'bg-sheet';

  return (
    <View className="shrink grow-[8] basis-[360px] flex-row items-center gap-2 px-5">
      <SearchField
        label="Search"
        value={text}
        onChangeText={nextText => updateFilters({text: nextText})}
        className={`flex-1 ${fill}`}
      />
      <FilterButton fillClassName={fill} />
      <SelectButton
        fillClassName={fill}
        disabled={isArchiveEmpty}
        onStart={onStartSelecting}
      />
    </View>
  );
}
