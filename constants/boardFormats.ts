/** Board formats. Lengths are in points for print and in pixels for feeds. */

export const MAX_BOARD_ITEMS = 48;
export const MAX_BOARD_TITLE_LENGTH = 80;
export const FEED_JPEG_QUALITY = 0.92;
export const MIN_SHARP_PPI = 150;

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

export const BOARD_SWITCH_LABELS = {
  showCaptions: 'Captions',
  showPlaces: 'Place names',
  showCredits: 'Credits',
  showMark: 'App mark',
  showNotes: 'Notes',
  landscape: 'Landscape',
  cropToFill: 'Crop to fill',
};

export type BoardSwitch = keyof typeof BOARD_SWITCH_LABELS;

export const PLATES_PER_PAGE_CHOICES = [1, 2, 4, 6];

export type BoardFormat = {
  label: string;
  kind: 'poster' | 'paged' | 'feed';
  fileType: 'PDF' | 'JPEG';
  /** Ends the name of an exported file. */
  fileSuffix: string;
  /** The pictures' resolution. At 72, a unit of the page is one pixel. */
  ppi: number;
  switches: readonly BoardSwitch[];
  size: {width: number; height: number};
  /** Of a right-hand page. Left-hand pages mirror them. */
  margins: {top: number; right: number; bottom: number; left: number};
  /** Kept free between the picture area and the bottom margin. */
  footerHeight: number;
  gutter: number;
  captionBand: number;
  captionSize: number;
  titleSize: number;
  hairline: number;
  /** On Auto, up to `plateCount` plates wider than `minAspect` share a page. */
  autoPage?: {plateCount: number; minAspect: number};
};

function createMargins(side: number, top = side, bottom = top) {
  return {top, right: side, bottom, left: side};
}

const COMMON_SWITCHES = [
  'showCaptions',
  'showPlaces',
  'showCredits',
  'showMark',
  'cropToFill',
] as const;

const POSTER_DEFAULTS = {
  kind: 'poster',
  fileType: 'PDF',
  switches: [...COMMON_SWITCHES, 'landscape'],
} as const;

const PAGED_DEFAULTS = {
  kind: 'paged',
  fileType: 'PDF',
  ppi: 300,
  switches: [...COMMON_SWITCHES, 'showNotes'],
  footerHeight: 0,
  hairline: 0.4,
} as const;

const FEED_DEFAULTS = {
  kind: 'feed',
  fileType: 'JPEG',
  ppi: POINTS_PER_INCH,
  switches: COMMON_SWITCHES,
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
    ...POSTER_DEFAULTS,
    label: 'Poster B1',
    fileSuffix: 'b1',
    ppi: 200,
    size: {width: 707 * MM, height: 1000 * MM},
    margins: createMargins(40 * MM),
    footerHeight: 70 * MM,
    gutter: 12 * MM,
    captionBand: 15 * MM,
    captionSize: 13,
    titleSize: 40,
    hairline: 0.75,
  },
  a1: {
    ...POSTER_DEFAULTS,
    label: 'Poster A1',
    fileSuffix: 'a1',
    ppi: 240,
    size: {width: 594 * MM, height: 841 * MM},
    margins: createMargins(34 * MM),
    footerHeight: 61 * MM,
    gutter: 10 * MM,
    captionBand: 12 * MM,
    captionSize: 11,
    titleSize: 34,
    hairline: 0.6,
  },
  a2: {
    ...POSTER_DEFAULTS,
    label: 'Poster A2',
    fileSuffix: 'a2',
    ppi: 300,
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
    ...PAGED_DEFAULTS,
    label: 'Journal A4',
    fileSuffix: 'journal',
    size: {width: 210 * MM, height: 297 * MM},
    margins: {top: 20 * MM, right: 16 * MM, bottom: 25 * MM, left: 22 * MM},
    gutter: 8 * MM,
    captionBand: 18 * MM,
    captionSize: 8.5,
    titleSize: 28,
    autoPage: {plateCount: 2, minAspect: 1},
  },
  a3report: {
    ...PAGED_DEFAULTS,
    label: 'Report A3',
    fileSuffix: 'report',
    size: {width: 420 * MM, height: 297 * MM},
    margins: createMargins(18 * MM, 18 * MM, 22 * MM),
    gutter: 8 * MM,
    captionBand: 14 * MM,
    captionSize: 9,
    titleSize: 32,
    autoPage: {plateCount: 4, minAspect: 0},
  },
  slides: {
    ...PAGED_DEFAULTS,
    label: 'Slides 16:9',
    fileSuffix: 'slides',
    size: {width: 960, height: 540},
    margins: createMargins(12 * MM, 12 * MM, 16 * MM),
    gutter: 6 * MM,
    captionBand: 13 * MM,
    captionSize: 12,
    titleSize: 36,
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
