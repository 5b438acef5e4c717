/**
 * Tesseract is built for flat scans, and the phones' recognisers for photos.
 * Several passes and a confidence filter bring its results closer to theirs.
 */

import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type {ImageLike, Line, Word, Worker} from 'tesseract.js';

import type {Rect} from '@/services/capabilities/media';
import type {TextLine} from '@/services/capabilities/reading';

const SPARSE_TEXT = '11';
const PAGE_LAYOUT = '3';
const GLOBAL_THRESHOLD = '0';
const LOCAL_THRESHOLD = '2';

const PASSES = [
  {edge: 1400, layout: SPARSE_TEXT, threshold: GLOBAL_THRESHOLD, factor: 0.34},
  {edge: 1400, layout: SPARSE_TEXT, threshold: LOCAL_THRESHOLD, factor: 0.34},
  {edge: 1400, layout: PAGE_LAYOUT, threshold: LOCAL_THRESHOLD, factor: 0.34},
  {edge: 800, layout: SPARSE_TEXT, threshold: GLOBAL_THRESHOLD, factor: 0.2},
  {edge: 800, layout: SPARSE_TEXT, threshold: LOCAL_THRESHOLD, factor: 0.2},
];

const CLEAN_CONFIDENCE = 80;
const MIN_CONFIDENCE = 40;
const MIN_LONG_WORD_LENGTH = 5;

/** Returns the image resized to a longer edge of `edge`, and the scale used. */
export type ImageResizer = (
  edge: number,
) => Promise<{image: ImageLike; scale: number}>;

type ScoredLine = TextLine & {confidence: number; score: number};

const countCharacters = (text: string) =>
  text.replace(/[^\p{L}\d]/gu, '').length;

/** Borders and page edges are read as single characters beside a line. */
function isStrayMark({text, confidence}: Word): boolean {
  if (/^[|.]+$/.test(text)) return true;
  const isInitial = /^[A-Z]\.$/.test(text);
  return (
    countCharacters(text) < 2 && !isInitial && confidence < CLEAN_CONFIDENCE
  );
}

function scoreLine(line: Line, scale: number): ScoredLine[] {
  const words = dropRightWhile(dropWhile(line.words, isStrayMark), isStrayMark);
  const text = words.map(word => word.text).join(' ');
  if (countCharacters(text) === 0) return [];
  const score = sumBy(
    words,
    word => countCharacters(word.text) * word.confidence,
  );
  const x = Math.min(...words.map(word => word.bbox.x0)) / scale;
  const y = Math.min(...words.map(word => word.bbox.y0)) / scale;
  const width = Math.max(...words.map(word => word.bbox.x1)) / scale - x;
  const height = Math.max(...words.map(word => word.bbox.y1)) / scale - y;
  const confidence = score / countCharacters(text);
  return [{text, box: {x, y, width, height}, confidence, score}];
}

/** Textures and ornaments are read as short words with a middling confidence. */
function isNoise({text, confidence}: ScoredLine): boolean {
  const longestWordLength = Math.max(...text.split(' ').map(countCharacters));
  if (longestWordLength < 2) return true;
  return longestWordLength < MIN_LONG_WORD_LENGTH
    ? confidence < CLEAN_CONFIDENCE
    : confidence < MIN_CONFIDENCE;
}

function isSameLine(a: Rect, b: Rect): boolean {
  const sharedWidth =
    Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const sharedHeight =
    Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return sharedWidth > 0 && sharedHeight > Math.min(a.height, b.height) / 2;
}

function selectBestLines(candidates: ScoredLine[]): TextLine[] {
  const selected: TextLine[] = [];
  for (const {text, box} of sortBy(candidates, line => -line.score)) {
    if (!selected.some(line => isSameLine(line.box, box))) {
      selected.push({text, box});
    }
  }
  return selected;
}

export async function recognizePage(
  worker: Worker,
  resizeImage: ImageResizer,
): Promise<TextLine[]> {
  const candidates: ScoredLine[] = [];
  for (const {edge, layout, threshold, factor} of PASSES) {
    const {image, scale} = await resizeImage(edge);
    const parameters: Record<string, string> = {
      tessedit_pageseg_mode: layout,
      thresholding_method: threshold,
      thresholding_kfactor: String(factor),
      user_defined_dpi: '200',
      // Otherwise its diagnostics go to the console as errors.
      debug_file: '/dev/null',
    };
    await worker.setParameters(parameters);
    const {data} = await worker.recognize(image, {}, {blocks: true});
    const lines = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines);
    candidates.push(...lines.flatMap(line => scoreLine(line, scale)));
    const isClean = lines.every(line => line.confidence >= CLEAN_CONFIDENCE);
    if (lines.length > 0 && isClean) break;
  }
  return selectBestLines(candidates.filter(line => !isNoise(line)));
}
