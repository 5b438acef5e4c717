import {FlashList} from '@shopify/flash-list';
import {router} from 'expo-router';
import range from 'lodash/range';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import type {ItemQuery} from '@/services/archive/itemQuery';
import {countItemsByMonth, listMonthItems} from '@/services/archive/timeline';
import {formatMonth} from '@/utils/dates';

import ItemCell from './ItemCell';

const COLUMN_COUNT = 3;

type Props = {query: ItemQuery};
type RowProps = Props & {month: string; offset: number};

function GridRow({query, month, offset}: RowProps) {
  const {data} = useArchiveQuery(
    ['monthItems', query, month, offset],
    archive =>
      listMonthItems(archive, query, {month, offset, limit: COLUMN_COUNT}),
  );
  return (
    <View>
      {offset === 0 && (
        <AppText role="heading" variant="heading" className="px-5 py-3.5">
          {formatMonth(month)}
        </AppText>
      )}
      <View className="flex-row gap-0.5 pb-0.5">
        {range(COLUMN_COUNT).map(index => (
          <View key={index} className="aspect-square flex-1">
            {data?.[index] && (
              <ItemCell
                item={data[index]}
                onPress={({id}) => router.push(`/item/${id}`)}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export default function ItemGrid({query}: Props) {
  const {data: months = []} = useArchiveQuery(['months', query], archive =>
    countItemsByMonth(archive, query),
  );
  const rows = months.flatMap(({month, itemCount}) =>
    range(0, itemCount, COLUMN_COUNT).map(offset => ({month, offset})),
  );
  return (
    <FlashList
      data={rows}
      renderItem={({item}) => <GridRow query={query} {...item} />}
    />
  );
}
