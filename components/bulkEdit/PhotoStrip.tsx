import {View} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import type {ItemPreview} from '@/services/archive/itemColumns';

type Props = {items: ItemPreview[]};

/** As many of `items` as fit across a `FormPage`. */
export default function PhotoStrip({items}: Props) {
  return (
    <View
      aria-hidden
      className="-mx-5 -mb-1.5 flex-row gap-0.5 overflow-hidden"
    >
      {items.map(({id, thumbName}) => (
        <Thumbnail key={id} thumbName={thumbName} className="h-16 w-16" />
      ))}
    </View>
  );
}
