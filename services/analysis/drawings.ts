/** Recognises a line drawing or a page: thin dark strokes on an even, light ground. */

import sumBy from 'lodash/sumBy';

import type {RgbaImage} from '@/services/capabilities/media';

import {listSamplePositions} from './sampling';
import {readScanlines} from './scanlines';

const PAPER_PERCENTILE = 0.7;
const MIN_PAPER_LEVEL = 140;
/** How fast the paper's level follows uneven light along a scanline. */
const PAPER_ADAPTATION = 0.06;
const LEAD_IN_PX = 40;
const MAX_STROKE_PX = 12;
/** A drawing's frame crosses even its margins twice. */
const MAX_MARGIN_STROKE_COUNT = 2;
const MIN_STROKES_PER_PX = 0.003;
/** Hatching and thick walls count as shade too. */
const MAX_SHADE_PX_PER_STROKE = 12;
const MIN_PAPER_OVER_SHADE = 0.3;

// How much darker than the paper, as fractions of its level.
const MAX_PAPER_CONTRAST = 0.03;
const MIN_MARK_CONTRAST = 0.08;
const MIN_INK_CONTRAST = 0.25;

/** `paper` and `shade` count pixels. Shade is a mark too wide for a stroke. */
type Marks = {paper: number; shade: number; strokes: number};

function findPaperLevel(rows: Uint8Array[]): number {
  const positions = listSamplePositions(rows[0]?.length ?? 0, rows.length);
  const levels = rows.flatMap(row => positions.map(x => row[x] ?? 0));
  levels.sort((first, second) => first - second);
  return levels[Math.floor(levels.length * PAPER_PERCENTILE)] ?? 0;
}

function countMarks(scanline: Uint8Array, paperLevel: number): Marks {
  const marks = {paper: 0, shade: 0, strokes: 0};
  let localLevel = Math.max(
    paperLevel * (1 - MIN_INK_CONTRAST),
    ...scanline.subarray(0, LEAD_IN_PX),
  );
  let markWidth = 0;
  let hasInk = false;
  for (let index = 0; index < scanline.length; index++) {
    const contrast = 1 - (scanline[index] ?? 0) / localLevel;
    if (contrast > MIN_MARK_CONTRAST) {
      markWidth++;
      hasInk ||= contrast > MIN_INK_CONTRAST;
      if (markWidth > MAX_STROKE_PX) marks.shade++;
      continue;
    }
    if (hasInk && markWidth <= MAX_STROKE_PX) marks.strokes++;
    if (Math.abs(contrast) < MAX_PAPER_CONTRAST) marks.paper++;
    markWidth = 0;
    hasInk = false;
    localLevel *= 1 - contrast * PAPER_ADAPTATION;
  }
  return marks;
}

/** The joints of tiles and cladding run off the picture, and leave none. */
function hasMargin(scanlineMarks: Marks[]): boolean {
  return scanlineMarks.some(
    ({paper, shade, strokes}) =>
      paper > shade && strokes <= MAX_MARGIN_STROKE_COUNT,
  );
}

/** The pixel widths suit an `image` of about 400 pixels a side. */
export function detectDrawing(image: RgbaImage): boolean {
  const {rows, columns} = readScanlines(image);
  const paperLevel = findPaperLevel(rows);
  if (paperLevel < MIN_PAPER_LEVEL) return false;

  const rowMarks = rows.map(row => countMarks(row, paperLevel));
  const columnMarks = columns.map(column => countMarks(column, paperLevel));
  const sampleCount = sumBy([...rows, ...columns], 'length');
  const getShare = (kind: keyof Marks) =>
    sumBy([...rowMarks, ...columnMarks], kind) / sampleCount;
  return (
    getShare('strokes') >= MIN_STROKES_PER_PX &&
    getShare('shade') <= MAX_SHADE_PX_PER_STROKE * getShare('strokes') &&
    getShare('paper') - getShare('shade') >= MIN_PAPER_OVER_SHADE &&
    hasMargin(rowMarks) &&
    hasMargin(columnMarks)
  );
}
