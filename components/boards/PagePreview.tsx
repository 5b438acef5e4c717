import {memo, useState} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import type {BoardLayout} from '@/services/boards/layout/page';
import type {Size} from '@/services/capabilities/media';

import PageView from './PageView';
import PreviewPicture from './PreviewPicture';

const PAGE_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.12)';

type Props = {layout: BoardLayout; pageIndex?: number};

/** One page, as large as fits its parent. An empty Board shows a placeholder. */
function PagePreview({layout, pageIndex = 0}: Props) {
  const [bounds, setBounds] = useState<Size>({width: 0, height: 0});
  const {size} = layout.format;
  const page = layout.pages[pageIndex];
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {scale > 0 && page && (
        <View className="absolute" style={{boxShadow: PAGE_SHADOW}}>
          <PageView
            page={page}
            size={size}
            scale={scale}
            renderPicture={picture => (
              <PreviewPicture picture={picture} scale={scale} />
            )}
          />
        </View>
      )}
      {scale > 0 && !page && (
        <View
          className="absolute items-center justify-center border border-dashed border-soft"
          style={{width: size.width * scale, height: size.height * scale}}
        >
          <Icon name="images-outline" size={28} tone="soft" />
        </View>
      )}
    </View>
  );
}

export default memo(PagePreview);
