import {FlashList} from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import {useMemo} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useWindowShape} from '@/hooks/useWindowShape';
import {describeCounts} from '@/services/archive/recordCounts';
import {listTrashedItems} from '@/services/archive/trash';
import type {TrashedCollection} from '@/services/archive/trashedCollections';

import TrashCell from './TrashCell';
import TrashedCollectionRow from './TrashedCollectionRow';

const NARROW_COLUMN_COUNT = 3;
const WIDE_COLUMN_COUNT = 6;
// A multiple of both column counts, so that no row spans two pages.
const PAGE_SIZE = 60;

type SelectionProps = {
  selectedIds: string[];
  onToggle: (ids: string[]) => void;
};
type RowProps = SelectionProps & {firstIndex: number; columnCount: number};
type Props = SelectionProps & {
  itemCount: number;
  collections: TrashedCollection[];
};

export default function TrashGrid({
  itemCount,
  collections,
  ...selection
}: Props) {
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
        <View className="gap-3 px-5 pb-4">
          <AppText variant="note" tone="soft">
            {describeCounts({...countBy(collections, 'type'), item: itemCount})}
            . Each is kept for {TRASH_RETENTION_DAYS} days, then deleted for
            good.
          </AppText>
          {collections.length > 0 && (
            <Card>
              {collections.map(collection => (
                <TrashedCollectionRow
                  key={collection.ids[0]}
                  collection={collection}
                  isSelected={collection.ids.some(id =>
                    selection.selectedIds.includes(id),
                  )}
                  onPress={() => selection.onToggle(collection.ids)}
                />
              ))}
            </Card>
          )}
        </View>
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
                onPress={() => onToggle([entry.item.id])}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
