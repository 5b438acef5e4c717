import {FlashList} from '@shopify/flash-list';
import {router} from 'expo-router';
import range from 'lodash/range';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import type {ItemQuery} from '@/services/archive/itemQuery';
import {countItemsByMonth} from '@/services/archive/timeline';
import {listMonthPage, PAGE_SIZE} from '@/services/browse/gridItems';
import {formatMonth} from '@/utils/dates';

import ItemCell from './ItemCell';

const COLUMN_COUNT = 3;

type Props = {
  query: ItemQuery;
  selectedIds?: ReadonlySet<string>;
  onToggleItem?: (itemId: string) => void;
};
type RowProps = Props & {month: string; offset: number};

function GridRow({query, month, offset, selectedIds, onToggleItem}: RowProps) {
  const pageIndex = Math.floor(offset / PAGE_SIZE);
  const data = useArchiveQuery(
    ['monthPage', query, month, pageIndex],
    archive => listMonthPage(archive, query, month, pageIndex),
  ).data?.slice(offset % PAGE_SIZE);
  return (
    <View>
      {offset === 0 && (
        <AppText role="heading" variant="heading" className="px-5 py-3.5">
          {formatMonth(month)}
        </AppText>
      )}
      <View className="flex-row gap-0.5 pb-0.5">
        {range(COLUMN_COUNT).map(index => (
          <View
            key={index}
            className={`aspect-square flex-1 ${selectedIds?.has(data?.[index]?.id ?? '') ? 'opacity-50' : ''}`}
          >
            {data?.[index] && (
              <ItemCell
                item={data[index]}
                onPress={({id}) =>
                  onToggleItem ? onToggleItem(id) : router.push(`/item/${id}`)
                }
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export default function ItemGrid({query, ...pickerProps}: Props) {
  const {data: months = []} = useArchiveQuery(['months', query], archive =>
    countItemsByMonth(archive, query),
  );
  const rows = months.flatMap(({month, itemCount}) =>
    range(0, itemCount, COLUMN_COUNT).map(offset => ({month, offset})),
  );
  return (
    <FlashList
      data={rows}
      renderItem={({item}) => (
        <GridRow query={query} {...pickerProps} {...item} />
      )}
    />
  );
}
