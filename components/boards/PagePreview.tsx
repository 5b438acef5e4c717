import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import {PALETTES} from '@/constants/theme';
import type {BoardLayout} from '@/services/boards/layout/page';

import PageView, {getFrameStyle} from './PageView';
import PreviewPicture from './PreviewPicture';

const PAGE_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.12)';
// The page is white in both themes.
const SELECTION_OUTLINE = {
  outlineColor: PALETTES.light.accent,
  outlineStyle: 'solid',
  outlineWidth: 2,
  outlineOffset: 1,
} as const;

type Props = {
  layout: BoardLayout;
  /** Screen points for each unit of the page, before `zoom`. */
  scale: number;
  zoom?: number;
  pageIndex?: number;
  selectedId?: string | null;
};

/** One page. An empty Board shows a placeholder. */
function PagePreview({
  layout,
  scale,
  zoom = 1,
  pageIndex = 0,
  selectedId,
}: Props) {
  const {size} = layout.format;
  const page = layout.pages[pageIndex];
  const selected = page?.pictures.find(
    ({plate}) => plate.item.id === selectedId,
  );

  if (!page) {
    return (
      <View
        className="items-center justify-center border border-dashed border-soft"
        style={{width: size.width * scale, height: size.height * scale}}
      >
        <Icon name="images-outline" size={28} tone="soft" />
      </View>
    );
  }

  return (
    <View style={{boxShadow: PAGE_SHADOW}}>
      <PageView
        page={page}
        size={size}
        scale={scale * zoom}
        renderPicture={picture => (
          <PreviewPicture picture={picture} scale={scale} />
        )}
      />
      {selected && (
        <View
          style={[
            getFrameStyle(selected.frame, scale * zoom),
            SELECTION_OUTLINE,
          ]}
        />
      )}
    </View>
  );
}

export default memo(PagePreview);
