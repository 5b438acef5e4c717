/**
 * Tesseract is built for level scans of dark text, and the phones' recognisers
 * for photos. Levelling, inverting and several passes bring it closer to them.
 */

import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import type {ImageLike, Worker} from 'tesseract.js';

import type {Size} from '@/services/capabilities/media';
import type {TextLine} from '@/services/capabilities/ocr';
import {estimatePageAngle, rotatePoint} from '@/services/ocr/layout';

import {
  CLEAN_CONFIDENCE,
  isLegible,
  joinFragments,
  scoreLine,
  selectBestLines,
  type ScoredLine,
} from './scoreLines';

const SPARSE_TEXT = '11';
const PAGE_LAYOUT = '3';
const GLOBAL_THRESHOLD = '0';
const LOCAL_THRESHOLD = '2';

const PROBE_PASS = {
  edge: 800,
  layout: SPARSE_TEXT,
  threshold: LOCAL_THRESHOLD,
  factor: 0.2,
};

const MAIN_PASS = {...PROBE_PASS, edge: 1400};
const SCAN_PASS = {...MAIN_PASS, threshold: GLOBAL_THRESHOLD};
const EXTRA_PASSES = [
  SCAN_PASS,
  {edge: 1400, layout: PAGE_LAYOUT, threshold: LOCAL_THRESHOLD, factor: 0.34},
  {edge: 800, layout: SPARSE_TEXT, threshold: GLOBAL_THRESHOLD, factor: 0.2},
  PROBE_PASS,
];

// In radians. Rotating blurs, and Tesseract follows a slighter tilt itself.
const MIN_CORRECTED_ANGLE = 0.02;

export type PageImage = Size & {
  /** The image with a longer edge of `edge`. */
  render: (edge: number, isInverted: boolean) => Promise<ImageLike>;
};

type Correction = {angle: number; isInverted: boolean};

type PassRunner = (
  pass: typeof PROBE_PASS,
  correction: Correction,
) => Promise<ScoredLine[]>;

const NO_CORRECTION: Correction = {angle: 0, isInverted: false};

async function recognizePass(
  worker: Worker,
  page: PageImage,
  {edge, layout, threshold, factor}: typeof PROBE_PASS,
  {angle, isInverted}: Correction,
): Promise<ScoredLine[]> {
  const parameters: Record<string, string> = {
    tessedit_pageseg_mode: layout,
    thresholding_method: threshold,
    thresholding_kfactor: String(factor),
    user_defined_dpi: '200',
    // `findCorrection` inverts the whole page, so no line is retried inverted.
    invert_threshold: '0',
    // Otherwise its diagnostics go to the console as errors.
    debug_file: '/dev/null',
  };
  await worker.setParameters(parameters);
  const {data} = await worker.recognize(
    await page.render(edge, isInverted),
    {rotateRadians: -angle},
    {blocks: true},
  );
  const scale = edge / Math.max(page.width, page.height);
  const lines = (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => scoreLine(line, scale));
  return joinFragments(lines);
}

function isClean(lines: ScoredLine[]): boolean {
  return (
    lines.length > 0 && lines.every(line => line.confidence >= CLEAN_CONFIDENCE)
  );
}

function estimateTilt(lines: ScoredLine[]): number {
  const angle = estimatePageAngle(lines.filter(isLegible));
  return Math.abs(angle) < MIN_CORRECTED_ANGLE ? 0 : angle;
}

/** Reads a small copy and its negative, and follows the more legible one. */
async function findCorrection(runPass: PassRunner): Promise<Correction> {
  const runProbe = (isInverted: boolean) =>
    runPass(PROBE_PASS, {angle: 0, isInverted});
  const sumScores = (lines: ScoredLine[]) =>
    sumBy(lines.filter(isLegible), 'score');
  const positiveLines = await runProbe(false);
  const negativeLines = await runProbe(true);
  const isInverted = sumScores(negativeLines) > sumScores(positiveLines);
  return {
    angle: estimateTilt(isInverted ? negativeLines : positiveLines),
    isInverted,
  };
}

/** Tesseract rotated the image about its centre. */
function toSourceLine(
  {text, box}: ScoredLine,
  page: Size,
  angle: number,
): TextLine {
  const centerX = page.width / 2;
  const centerY = page.height / 2;
  const {x, y} = rotatePoint({x: box.x - centerX, y: box.y - centerY}, angle);
  return {text, box: {...box, x: x + centerX, y: y + centerY}, angle};
}

async function collectCandidates(runPass: PassRunner) {
  const scanLines = await runPass(SCAN_PASS, NO_CORRECTION);
  if (isClean(scanLines) && estimateTilt(scanLines) === 0) {
    return {candidates: scanLines, angle: 0};
  }

  const correction = await findCorrection(runPass);
  let candidates = await runPass(MAIN_PASS, correction);
  // The probe misses the tilt of text that is too small for it to read.
  const remainingTilt = estimateTilt(candidates);
  if (remainingTilt !== 0) {
    correction.angle += remainingTilt;
    candidates = await runPass(MAIN_PASS, correction);
  }
  if (!isClean(candidates)) {
    for (const pass of EXTRA_PASSES) {
      candidates = candidates.concat(await runPass(pass, correction));
    }
  }
  return {candidates, angle: correction.angle};
}

export async function recognizePage(
  worker: Worker,
  page: PageImage,
): Promise<TextLine[]> {
  // A page that needs no correction asks for two of its passes twice.
  const runPass = memoize<PassRunner>(
    (pass, correction) => recognizePass(worker, page, pass, correction),
    (...args) => JSON.stringify(args),
  );
  const {candidates, angle} = await collectCandidates(runPass);
  return selectBestLines(candidates).map(line =>
    toSourceLine(line, page, angle),
  );
}
