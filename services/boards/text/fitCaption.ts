/** Fits a caption by wrapping it, then by dropping whole parts. None is cut. */

import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import type {CaptionPart} from './captionParts';
import {EN_SPACE, flowPhrases, type Phrase, type TextSpan} from './flowPhrases';
import {canWrapWholeWords} from './wrapText';

export type CaptionBox = {
  fontSize: number;
  width: number;
  maxLineCount: number;
  /** Sets the whole caption on one line where it has room. */
  prefersOneLine?: boolean;
};

export type FittedCaption = {lines: TextSpan[][]; omitted: CaptionPart[]};

export const DROP_ORDER = [
  'concepts',
  'materials',
  'place',
  'category',
  'year',
  'author',
  'source',
  'credit',
];

/** A link may break anywhere, given room for this many characters. */
const MIN_SOURCE_WIDTH_EM = 4;

const getWeight = ({group}: CaptionPart) =>
  group === 'heading' ? 'medium' : 'regular';
const countGroups = (parts: CaptionPart[]) => uniqBy(parts, 'group').length;

/** With a `groupSeparator` of null, each group starts a line. */
export function createPhrases(
  parts: CaptionPart[],
  groupSeparator: string | null,
): Phrase[] {
  return parts.map((part, index) => ({
    text: part.text,
    weight: getWeight(part),
    separator: part.group === parts[index - 1]?.group ? ' · ' : groupSeparator,
  }));
}

function flowCaption(parts: CaptionPart[], box: CaptionBox): TextSpan[][] {
  const flowGroups = (groupSeparator: string | null) =>
    flowPhrases(createPhrases(parts, groupSeparator), box.fontSize, box.width);
  const joinedLines = box.prefersOneLine ? flowGroups(EN_SPACE) : [];
  return joinedLines.length === 1 ? joinedLines : flowGroups(null);
}

function canFitAlone(part: CaptionPart, box: CaptionBox): boolean {
  const font = {weight: getWeight(part), size: box.fontSize} as const;
  const canWrap =
    part.name === 'source'
      ? box.width >= MIN_SOURCE_WIDTH_EM * box.fontSize
      : canWrapWholeWords(part.text, font, box.width);
  return canWrap && flowCaption([part], box).length <= box.maxLineCount;
}

/** A line for each group and one more. A heading and credits wrap as far as they need. */
function getLineLimit(parts: CaptionPart[], box: CaptionBox): number {
  const unlimited = parts.filter(
    ({group}) => group === 'heading' || group === 'credits',
  );
  const lineCount = Math.max(
    countGroups(parts) + 1,
    flowCaption(unlimited, box).length +
      countGroups(difference(parts, unlimited)),
  );
  return Math.min(lineCount, box.maxLineCount);
}

export function fitCaption(
  parts: CaptionPart[],
  box: CaptionBox,
): FittedCaption {
  let kept = parts.filter(part => canFitAlone(part, box));
  let lines = flowCaption(kept, box);
  const lineLimit = getLineLimit(kept, box);
  for (const name of DROP_ORDER) {
    if (lines.length <= lineLimit) break;
    if (!kept.some(part => part.name === name)) continue;
    kept = kept.filter(part => part.name !== name);
    lines = flowCaption(kept, box);
  }
  return {lines, omitted: difference(parts, kept)};
}
