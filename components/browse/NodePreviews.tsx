import times from 'lodash/times';
import {View} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import {usePreviews} from '@/hooks/browse/useReferenceTree';
import {useIsTablet} from '@/hooks/useIsTablet';
import type {TreeRow} from '@/services/browse/referenceTree';
import type {ItemQuery} from '@/services/search/itemQuery';

type Props = {row: TreeRow; query: ItemQuery; previewCount: number};

export default function NodePreviews({row, query, previewCount}: Props) {
  const shape = `rounded-md ${useIsTablet() ? 'h-14 w-14' : 'h-8 w-8'}`;
  const groups = usePreviews(query, row.previewScopes);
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
