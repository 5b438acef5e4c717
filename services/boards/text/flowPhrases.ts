import type {BoardFontWeight} from '@/constants/boardFormats';

import {measureText} from './measureText';
import {wrapLine} from './wrapText';

export type TextSpan = {text: string; weight: BoardFontWeight};

/** `separator` precedes it, except at a line's start. Null starts a new line. */
export type Phrase = TextSpan & {separator: string | null};

export const EN_SPACE = '\u2002';

function appendSpan(line: TextSpan[], span: TextSpan) {
  const lastSpan = line.at(-1);
  if (lastSpan?.weight === span.weight) lastSpan.text += span.text;
  else line.push(span);
}

/** Breaks between phrases, and inside only one that is wider than a line. */
export function flowPhrases(
  phrases: Phrase[],
  fontSize: number,
  maxWidth: number,
): TextSpan[][] {
  const lines: TextSpan[][] = [];
  let lineWidth = 0;
  for (const {text, weight, separator} of phrases) {
    const font = {weight, size: fontSize};
    const line = lines.at(-1);
    const joinedText = `${separator}${text}`;
    const width = separator === null ? Infinity : measureText(joinedText, font);
    if (line && lineWidth + width <= maxWidth) {
      appendSpan(line, {text: joinedText, weight});
      lineWidth += width;
    } else {
      const wrapped = wrapLine(text, font, maxWidth);
      lines.push(...wrapped.map(lineText => [{text: lineText, weight}]));
      lineWidth = measureText(wrapped.at(-1) ?? '', font);
    }
  }
  return lines;
}
