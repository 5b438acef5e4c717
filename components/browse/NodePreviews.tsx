import times from 'lodash/times';
import {View} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useIsTablet} from '@/hooks/useIsTablet';
import {listPreviews} from '@/services/browse/previews';
import type {ItemQuery} from '@/services/search/itemQuery';

type Props = {query: ItemQuery; previewCount: number};

export default function NodePreviews({query, previewCount}: Props) {
  const shape = `rounded-md ${useIsTablet() ? 'h-14 w-14' : 'h-8 w-8'}`;
  const {data: previews = []} = useBrowseQuery(
    ['previews', query, previewCount],
    archive => listPreviews(archive, query, previewCount),
  );
  return (
    <View className="flex-row gap-0.5">
      {times(previewCount, index =>
        previews[index] ? (
          <Thumbnail
            key={index}
            thumbName={previews[index].thumbName}
            className={shape}
          />
        ) : (
          <View key={index} className={`bg-stone ${shape}`} />
        ),
      )}
    </View>
  );
}
