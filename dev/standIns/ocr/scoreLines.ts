/** Chooses the best reading of each line from several recognition passes. */

import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type {Line, Word} from 'tesseract.js';

import type {Rect} from '@/services/capabilities/media';
import type {TextLine} from '@/services/capabilities/ocr';

export const CLEAN_CONFIDENCE = 80;
const MIN_CONFIDENCE = 40;
const MIN_LONG_WORD_LENGTH = 5;

// In line heights.
const MAX_LETTER_GAP = 0.15;

export type ScoredLine = TextLine & {confidence: number; score: number};

const countCharacters = (text: string) =>
  text.replace(/[^\p{L}\d]/gu, '').length;

/** Borders and page edges are read as a character or two beside a line. */
function isStrayMark({text, confidence}: Word): boolean {
  if (/^[|.]+$/.test(text)) return true;
  if (/^[A-Z]\.$/.test(text) || countCharacters(text) > 2) return false;
  return (
    confidence < (countCharacters(text) < 2 ? CLEAN_CONFIDENCE : MIN_CONFIDENCE)
  );
}

/**
 * The median slope between letters half a line apart. Tesseract's own baseline
 * stays level on a page of few lines.
 */
function estimateAngle(words: Word[]): number {
  const boxes = words.flatMap(word => word.symbols).map(({bbox}) => bbox);
  const angles = boxes.flatMap((left, index) => {
    const right = boxes[index + Math.ceil(boxes.length / 2)];
    return right ? Math.atan2(right.y1 - left.y1, right.x0 - left.x0) : [];
  });
  return sortBy(angles)[Math.floor(angles.length / 2)] ?? 0;
}

/** `scale` is the size of the recognised image relative to the source. */
export function scoreLine(line: Line, scale: number): ScoredLine[] {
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
  const angle = estimateAngle(words);
  const confidence = score / countCharacters(text);
  return [{text, box: {x, y, width, height}, angle, confidence, score}];
}

/** Textures and ornaments are read as short words with a middling confidence. */
export function isLegible({text, confidence}: ScoredLine): boolean {
  const longestWordLength = Math.max(...text.split(' ').map(countCharacters));
  if (longestWordLength < 2) return false;
  return longestWordLength < MIN_LONG_WORD_LENGTH
    ? confidence >= CLEAN_CONFIDENCE
    : confidence >= MIN_CONFIDENCE;
}

/** Negative where the boxes overlap. */
function getHorizontalGap(a: Rect, b: Rect): number {
  return Math.max(a.x, b.x) - Math.min(a.x + a.width, b.x + b.width);
}

function isSameRow(a: Rect, b: Rect): boolean {
  const sharedHeight =
    Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return sharedHeight > Math.min(a.height, b.height) / 2;
}

function isSameLine(a: Rect, b: Rect): boolean {
  return isSameRow(a, b) && getHorizontalGap(a, b) < 0;
}

function isTouching({box: a}: TextLine, {box: b}: TextLine): boolean {
  const maxGap = MAX_LETTER_GAP * Math.max(a.height, b.height);
  return isSameRow(a, b) && Math.abs(getHorizontalGap(a, b)) < maxGap;
}

/** Tesseract's layout analysis can cut a line in two inside a word. */
export function joinFragments(fragments: ScoredLine[]): ScoredLine[] {
  const [cleanFragments, doubtfulFragments] = partition(
    fragments,
    ({confidence}) => confidence >= CLEAN_CONFIDENCE,
  );
  const lines: ScoredLine[] = [];
  for (const next of sortBy(cleanFragments, ({box}) => box.x)) {
    const line = lines.find(other => isTouching(other, next));
    if (!line) {
      lines.push({...next});
      continue;
    }
    line.text += next.text;
    line.score += next.score;
    line.box = {...line.box, width: next.box.x + next.box.width - line.box.x};
  }
  return [...lines, ...doubtfulFragments];
}

/** Readings of one line that have the same length vote on its characters. */
function selectByVote(line: ScoredLine, candidates: ScoredLine[]): ScoredLine {
  const readings = candidates.filter(
    ({text, box}) =>
      text.length === line.text.length && isSameLine(box, line.box),
  );
  const sumScores = ({text}: ScoredLine) =>
    sumBy(readings, reading => (reading.text === text ? reading.score : 0));
  return maxBy(readings, sumScores) ?? line;
}

export function selectBestLines(lines: ScoredLine[]): ScoredLine[] {
  const candidates = sortBy(lines.filter(isLegible), ({score}) => -score);
  const selected: ScoredLine[] = [];
  for (const line of candidates) {
    if (!selected.some(({box}) => isSameLine(box, line.box))) {
      selected.push(selectByVote(line, candidates));
    }
  }
  return selected;
}
