/** Writes a layout's text and shapes, without its pictures, as self-contained HTML. */

import {
  BOARD_COLORS,
  BOARD_TEXT_COLORS,
  type BoardFontWeight,
} from '@/constants/boardFormats';
import {MARK_PATH, MARK_VIEW_BOX} from '@/constants/mark';
import type {PrintFonts} from '@/services/capabilities/boards';
import type {Rect, Size} from '@/services/capabilities/media';

import type {BoardLayout, BoardPage, PlacedText} from '../layout/page';

type HtmlResources = {title: string; fonts: PrintFonts};

const CSS_WEIGHTS: Record<BoardFontWeight, number> = {
  regular: 400,
  medium: 500,
};

/** In points. A box of the page's full height can spill onto a blank page. */
const PAGE_HEIGHT_SLACK = 2;

/** Printers take whole points, which is within 0.2 mm of the true size. */
export function getPrintSize({format: {size}}: BoardLayout): Size {
  return {width: Math.round(size.width), height: Math.round(size.height)};
}

/**
 * Escapes everything except ASCII words and spaces. One non-ASCII character
 * would make Hermes store the whole document, fonts included, as UTF-16.
 */
function escapeHtml(text: string): string {
  return text.replace(
    /[^\w ]/gu,
    character => `&#${character.codePointAt(0)};`,
  );
}

function formatFrame({x, y, width, height}: Rect): string {
  return Object.entries({left: x, top: y, width, height})
    .map(([property, points]) => `${property}:${points.toFixed(2)}pt`)
    .join(';');
}

// `swap`, because the print engines do not wait for fonts and would print no text.
function paintFontStyles(weight: BoardFontWeight, fonts: PrintFonts): string {
  return `
    @font-face {
      font-family: BoardInter;
      font-weight: ${CSS_WEIGHTS[weight]};
      font-display: swap;
      src: url(data:font/ttf;base64,${fonts[weight]});
    }
    .${weight} { font-weight: ${CSS_WEIGHTS[weight]}; color: ${BOARD_TEXT_COLORS[weight]} }`;
}

function paintPageStyles({width, height}: Size): string {
  return `
    @page { size: ${width}pt ${height}pt; margin: 0 }
    body {
      margin: 0;
      font-family: BoardInter, sans-serif;
      font-variant-ligatures: no-contextual;
      text-rendering: geometricPrecision;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
    }
    section {
      position: relative;
      overflow: hidden;
      width: ${width}pt;
      height: ${height - PAGE_HEIGHT_SLACK}pt;
    }
    section + section { page-break-before: always }
    section > * { position: absolute; margin: 0; white-space: pre }`;
}

function paintText({frame, fontSize, spans}: PlacedText): string {
  const font = `font-size:${fontSize}pt;line-height:${frame.height.toFixed(2)}pt`;
  const content = spans
    .map(
      ({text, weight}) => `<span class="${weight}">${escapeHtml(text)}</span>`,
    )
    .join('');
  return `<p style="${formatFrame(frame)};${font}">${content}</p>`;
}

function formatAttributes({x, y, width, height}: Rect): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

/** In SVG, because a CSS box is rounded to whole pixels, which thickens a hairline. */
function paintShapes({rules, marks}: BoardPage, size: Size): string {
  const shapes = [
    ...rules.map(
      ({frame, color}) => `<rect ${formatAttributes(frame)} fill="${color}"/>`,
    ),
    ...marks.map(
      frame =>
        `<svg ${formatAttributes(frame)} viewBox="${MARK_VIEW_BOX}"><path d="${MARK_PATH}" fill="${BOARD_COLORS.soft}"/></svg>`,
    ),
  ];
  const style = formatFrame({x: 0, y: 0, ...size});
  return `<svg style="${style}" viewBox="0 0 ${size.width} ${size.height}">${shapes.join('')}</svg>`;
}

export function paintHtml(
  layout: BoardLayout,
  {title, fonts}: HtmlResources,
): string {
  const size = getPrintSize(layout);
  return [
    '<!doctype html><html lang="en-GB"><head><meta charset="utf-8">',
    `<title>${escapeHtml(title)}</title><style>`,
    paintFontStyles('regular', fonts),
    paintFontStyles('medium', fonts),
    paintPageStyles(size),
    '</style></head><body>',
    ...layout.pages.flatMap(page => [
      '<section>',
      paintShapes(page, size),
      ...page.texts.map(paintText),
      '</section>',
    ]),
    '</body></html>',
  ].join('');
}
