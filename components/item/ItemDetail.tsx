import clamp from 'lodash/clamp';
import {useWindowDimensions, View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import FormScrollView from '@/components/filing/FormScrollView';
import type {ItemPages} from '@/hooks/item/useItemDetail';
import {useIsTablet} from '@/hooks/useIsTablet';

import {getAspectRatio} from './aspectRatio';
import ItemForm from './ItemForm';
import ItemHeader from './ItemHeader';
import ItemPager from './ItemPager';

const MIN_PICTURE_HEIGHT = 160;
const LANDSCAPE_HEIGHT_FRACTION = 0.62;
// The bars, the summary, and the title and author, which must show without scrolling.
const RESERVED_HEIGHT = 400;

type Props = {pages: ItemPages; onDelete: () => void};

/** One scrolling column on a phone, and two panes on a tablet, stacked in portrait. */
export default function ItemDetail({pages, onDelete}: Props) {
  const isTablet = useIsTablet();
  const {width, height} = useWindowDimensions();
  const isSideBySide = isTablet && width > height;
  const pager = <ItemPager pages={pages} />;
  const pictureHeight = clamp(
    width / getAspectRatio(pages.item),
    MIN_PICTURE_HEIGHT,
    width > height
      ? height * LANDSCAPE_HEIGHT_FRACTION
      : height - RESERVED_HEIGHT,
  );

  return (
    <SafeView
      edges={['top', 'left', 'right']}
      className={`flex-1 bg-paper ${isSideBySide ? 'flex-row' : ''}`}
    >
      <View className={isTablet ? 'flex-1' : ''}>
        <ItemHeader item={pages.item} onDelete={onDelete} />
        {isTablet && pager}
      </View>
      <FormScrollView
        className={isSideBySide ? 'w-[392px] border-l border-rule' : 'flex-1'}
      >
        {!isTablet && <View style={{height: pictureHeight}}>{pager}</View>}
        <ItemForm item={pages.item} />
      </FormScrollView>
    </SafeView>
  );
}
