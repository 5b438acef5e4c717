import {FlashList} from '@shopify/flash-list';
import range from 'lodash/range';
import {useMemo} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useWindowShape} from '@/hooks/useWindowShape';
import {listTrashedItems} from '@/services/archive/trash';
import {formatCount} from '@/utils/format';

import TrashCell from './TrashCell';

const NARROW_COLUMN_COUNT = 3;
const WIDE_COLUMN_COUNT = 6;
// A multiple of both column counts, so that no row spans two pages.
const PAGE_SIZE = 60;

type SelectionProps = {selectedIds: string[]; onToggle: (id: string) => void};
type RowProps = SelectionProps & {firstIndex: number; columnCount: number};
type Props = SelectionProps & {itemCount: number};

export default function TrashGrid({itemCount, ...selection}: Props) {
  const isTablet = useIsTablet();
  const {isLandscape} = useWindowShape();
  const columnCount =
    isTablet || isLandscape ? WIDE_COLUMN_COUNT : NARROW_COLUMN_COUNT;
  const firstIndexes = useMemo(
    () => range(0, itemCount, columnCount),
    [itemCount, columnCount],
  );

  return (
    <FlashList
      data={firstIndexes}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <AppText variant="note" tone="soft" className="px-5 pb-3">
          {formatCount(itemCount, 'reference')}. Each is kept for{' '}
          {TRASH_RETENTION_DAYS} days, then deleted for good.
        </AppText>
      }
      renderItem={({item: firstIndex}) => (
        <TrashRow
          firstIndex={firstIndex}
          columnCount={columnCount}
          {...selection}
        />
      )}
    />
  );
}

function TrashRow({firstIndex, columnCount, selectedIds, onToggle}: RowProps) {
  const indexInPage = firstIndex % PAGE_SIZE;
  const offset = firstIndex - indexInPage;
  const {data: page} = useArchiveQuery(['trashPage', offset], archive =>
    listTrashedItems(archive, {offset, limit: PAGE_SIZE}),
  );

  return (
    <View className="flex-row gap-0.5 pb-0.5">
      {range(columnCount).map(column => {
        const entry = page?.[indexInPage + column];
        return (
          <View key={column} className="flex-1">
            {!entry && <View className="aspect-square" />}
            {entry && (
              <TrashCell
                {...entry}
                isSelected={selectedIds.includes(entry.item.id)}
                onPress={() => onToggle(entry.item.id)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
