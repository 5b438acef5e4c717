import times from 'lodash/times';
import {View} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useIsTablet} from '@/hooks/useIsTablet';
import type {TreeRow} from '@/services/browse/referenceTree';
import {listThumbNames} from '@/services/search/cells';
import {combineQueries, type ItemQuery} from '@/services/search/itemQuery';

export const MAX_PREVIEW_COUNT = 8;

type Props = {row: TreeRow; query: ItemQuery; previewCount: number};

export default function NodePreviews({row, query, previewCount}: Props) {
  const shape = `rounded-md ${useIsTablet() ? 'h-14 w-14' : 'h-8 w-8'}`;
  const {data: groups} = useBrowseQuery(
    ['previews', query, row.previewScopes],
    archive =>
      listThumbNames(
        archive,
        row.previewScopes.map(scope => combineQueries(query, scope)),
        MAX_PREVIEW_COUNT,
      ),
  );
  const thumbNames = groups?.[row.previewIndex] ?? [];
  return (
    <View className="flex-row gap-0.5">
      {times(previewCount, index =>
        thumbNames[index] !== undefined ? (
          <Thumbnail
            key={index}
            thumbName={thumbNames[index]}
            className={shape}
          />
        ) : (
          <View key={index} className={`bg-stone ${shape}`} />
        ),
      )}
    </View>
  );
}
