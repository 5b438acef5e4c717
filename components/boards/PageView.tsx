/** The view painter, for previews and feed images. It decides no position. */

import type {ReactNode} from 'react';
import {PixelRatio, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {BOARD_COLORS, BOARD_TEXT_COLORS} from '@/constants/boardFormats';
import {MARK_PATH, MARK_VIEW_BOX} from '@/constants/mark';
import {FONT_FAMILIES} from '@/constants/theme';
import type {
  BoardPage,
  PlacedPicture,
  PlacedText,
} from '@/services/boards/layout/page';
import type {TextSpan} from '@/services/boards/text/flowPhrases';
import type {Rect, Size} from '@/services/capabilities/media';

/** In points. Smaller text would be invisible, so it is not mounted. */
const MIN_FONT_SIZE = 1.5;

type Props = {
  page: BoardPage;
  size: Size;
  /** Screen points for each unit of the page. */
  scale: number;
  renderPicture: (picture: PlacedPicture, index: number) => ReactNode;
};

export function getFrameStyle({x, y, width, height}: Rect, scale: number) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}

function getSpanStyle({weight}: TextSpan) {
  return {fontFamily: FONT_FAMILIES[weight], color: BOARD_TEXT_COLORS[weight]};
}

function TextLine({
  frame,
  fontSize,
  spans: [firstSpan, ...otherSpans],
  scale,
}: PlacedText & {scale: number}) {
  if (!firstSpan || fontSize * scale < MIN_FONT_SIZE) return null;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        // One em of slack, because Android rounds font sizes up to whole pixels.
        ...getFrameStyle({...frame, width: frame.width + fontSize}, scale),
        ...getSpanStyle(firstSpan),
        fontSize: fontSize * scale,
        fontVariant: ['no-contextual'],
        lineHeight: frame.height * scale,
        includeFontPadding: false,
        textAlign: 'left',
      }}
    >
      {firstSpan.text}
      {otherSpans.map((span, index) => (
        <Text key={index} style={getSpanStyle(span)}>
          {span.text}
        </Text>
      ))}
    </Text>
  );
}

export default function PageView({page, size, scale, renderPicture}: Props) {
  const onePixel = 1 / PixelRatio.get();
  return (
    <View
      aria-hidden
      style={{
        width: size.width * scale,
        height: size.height * scale,
        backgroundColor: BOARD_COLORS.paper,
      }}
    >
      {page.pictures.map((picture, index) => (
        <View
          key={picture.plate.item.id}
          className="overflow-hidden"
          style={getFrameStyle(picture.frame, scale)}
        >
          {renderPicture(picture, index)}
        </View>
      ))}
      {page.rules.map(({frame, color}, index) => (
        <View
          key={index}
          style={{
            ...getFrameStyle(frame, scale),
            minWidth: onePixel,
            minHeight: onePixel,
            backgroundColor: color,
          }}
        />
      ))}
      {page.marks.map((frame, index) => (
        <View key={index} style={getFrameStyle(frame, scale)}>
          <Svg
            viewBox={MARK_VIEW_BOX}
            width={frame.width * scale}
            height={frame.height * scale}
          >
            <Path d={MARK_PATH} fill={BOARD_COLORS.soft} />
          </Svg>
        </View>
      ))}
      {page.texts.map((text, index) => (
        <TextLine key={index} {...text} scale={scale} />
      ))}
    </View>
  );
}
