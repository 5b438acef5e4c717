/** Board formats. Lengths are in points for print and in pixels for feeds. */

export const MAX_BOARD_ITEMS = 48;
export const MAX_BOARD_TITLE_LENGTH = 80;
export const FEED_JPEG_QUALITY = 0.92;

export const POINTS_PER_INCH = 72;
/** One millimetre, in points. */
export const MM = POINTS_PER_INCH / 25.4;

export const BOARD_COLORS = {
  paper: '#FFFFFF',
  ink: '#111111',
  soft: '#555555',
  outline: '#CCCCCC',
};

export type BoardFontWeight = 'regular' | 'medium';

export const BOARD_TEXT_COLORS: Record<BoardFontWeight, string> = {
  regular: BOARD_COLORS.soft,
  medium: BOARD_COLORS.ink,
};

export type BoardFormat = {
  label: string;
  kind: 'poster' | 'journal' | 'feed';
  /** Ends the name of an exported file. */
  fileSuffix: string;
  size: {width: number; height: number};
  /** Of a right-hand page. The journal mirrors them on left-hand pages. */
  margins: {top: number; right: number; bottom: number; left: number};
  /** Kept free between the picture area and the bottom margin. */
  footerHeight: number;
  gutter: number;
  captionBand: number;
  captionSize: number;
  titleSize: number;
  hairline: number;
};

function createMargins(side: number, top = side, bottom = top) {
  return {top, right: side, bottom, left: side};
}

const FEED_DEFAULTS = {
  kind: 'feed',
  margins: createMargins(64),
  footerHeight: 64,
  gutter: 16,
  captionBand: 40,
  captionSize: 24,
  titleSize: 30,
  hairline: 1,
} as const;

export const BOARD_FORMATS = {
  b1: {
    label: 'Poster B1',
    kind: 'poster',
    fileSuffix: 'b1',
    size: {width: 707 * MM, height: 1000 * MM},
    margins: createMargins(40 * MM),
    footerHeight: 70 * MM,
    gutter: 12 * MM,
    captionBand: 13 * MM,
    captionSize: 11,
    titleSize: 40,
    hairline: 0.75,
  },
  a2: {
    label: 'Poster A2',
    kind: 'poster',
    fileSuffix: 'a2',
    size: {width: 420 * MM, height: 594 * MM},
    margins: createMargins(24 * MM),
    footerHeight: 46 * MM,
    gutter: 8 * MM,
    captionBand: 10 * MM,
    captionSize: 8,
    titleSize: 24,
    hairline: 0.5,
  },
  a4journal: {
    label: 'Journal A4',
    kind: 'journal',
    fileSuffix: 'journal',
    size: {width: 210 * MM, height: 297 * MM},
    margins: {top: 20 * MM, right: 16 * MM, bottom: 25 * MM, left: 22 * MM},
    footerHeight: 0,
    gutter: 8 * MM,
    captionBand: 18 * MM,
    captionSize: 8.5,
    titleSize: 28,
    hairline: 0.4,
  },
  square: {
    ...FEED_DEFAULTS,
    label: 'Feed Square',
    fileSuffix: 'square',
    size: {width: 1080, height: 1080},
  },
  portrait: {
    ...FEED_DEFAULTS,
    label: 'Feed Portrait',
    fileSuffix: 'portrait',
    size: {width: 1080, height: 1350},
  },
  story: {
    ...FEED_DEFAULTS,
    label: 'Feed Story',
    fileSuffix: 'story',
    size: {width: 1080, height: 1920},
    // Story viewers draw their own controls over the top and the bottom.
    margins: createMargins(64, 270, 384),
    footerHeight: 66,
  },
} satisfies Record<string, BoardFormat>;

export type BoardFormatId = keyof typeof BOARD_FORMATS;

export const BOARD_FORMAT_IDS = Object.keys(BOARD_FORMATS) as BoardFormatId[];

/** A format of a newer release is laid out as a B1 poster. */
export function toBoardFormatId(format: string): BoardFormatId {
  return BOARD_FORMAT_IDS.find(id => id === format) ?? 'b1';
}

export const BOARD_SWITCH_LABELS = {
  showCaptions: 'Captions',
  showPlaces: 'Place names',
  showMark: 'App mark',
  showNotes: 'Notes',
  landscape: 'Landscape',
  cropToFill: 'Crop to fill',
};
