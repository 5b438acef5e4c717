import compact from 'lodash/compact';

import type {FieldName} from '@/services/records/field';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {Item} from '@/services/records/records';

/** Ten times what can be typed. The editor accepts a note that came in longer. */
const MAX_IMPORTED_NOTE_LENGTH = 100_000;

type LineField = FieldName<
  typeof ITEM_FIELDS,
  {input: 'line'; maxLength: number}
>;

/** At most `maxLength` code points, ending in an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = [...text];
  return characters.length <= maxLength
    ? text
    : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** A line that exceeds its field's limit is cut there, and kept whole in the note. */
export function fitTextLimits(
  lines: Partial<Record<LineField, string>>,
  note: string | undefined,
): Partial<Item> {
  const fields: Partial<Item> = {};
  const paragraphs = [note];
  for (const name of Object.keys(lines) as LineField[]) {
    const text = (lines[name] ?? '').replace(/\s+/g, ' ');
    const fittedText = truncateText(text, ITEM_FIELDS[name].maxLength);
    fields[name] = fittedText || null;
    if (fittedText !== text && text !== note) paragraphs.push(text);
  }
  const wholeNote = compact(paragraphs).join('\n\n');
  return {
    ...fields,
    note: truncateText(wholeNote, MAX_IMPORTED_NOTE_LENGTH) || null,
  };
}
