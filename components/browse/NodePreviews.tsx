import times from 'lodash/times';
import {View} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useIsTablet} from '@/hooks/useIsTablet';
import {listThumbNames} from '@/services/search/cells';
import type {ItemQuery} from '@/services/search/itemQuery';

type Props = {query: ItemQuery; previewCount: number};

export default function NodePreviews({query, previewCount}: Props) {
  const shape = `rounded-md ${useIsTablet() ? 'h-14 w-14' : 'h-8 w-8'}`;
  const {data: thumbNames = []} = useBrowseQuery(
    ['previews', query, previewCount],
    archive => listThumbNames(archive, query, previewCount),
  );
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
