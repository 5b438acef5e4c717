import type {ReactNode} from 'react';
import {View} from 'react-native';

import SearchField from '@/components/common/SearchField';
import {useSearchField} from '@/hooks/search/useSearchField';

import FilterButton from './FilterButton';
import RecentSearches from './RecentSearches';

type Props = {
  label: string;
  /** The background colour of the field and the Filter button. */
  fillClassName: string;
  /** Beside the field where there is room, and otherwise above it. */
  header?: ReactNode;
  /** Buttons after Filter. */
  children?: ReactNode;
};

export default function SearchBar({
  label,
  fillClassName,
  header,
  children,
}: Props) {
  const {fieldProps, offersRecents, repeatSearch} = useSearchField();
  return (
    <>
      <View className="flex-row flex-wrap gap-y-0.5 pb-1">
        {header}
        <View className="shrink grow-[8] basis-[400px] flex-row items-center gap-2 px-5">
          <SearchField
            {...fieldProps}
            label={label}
            className={`flex-1 ${fillClassName}`}
          />
          <FilterButton fillClassName={fillClassName} />
          {children}
        </View>
      </View>
      {offersRecents && <RecentSearches onPick={repeatSearch} />}
    </>
  );
}
