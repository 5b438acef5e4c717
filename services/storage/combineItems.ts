import uniq from 'lodash/uniq';

import type {Item} from '@/services/records/records';
import {
  diffRegisters,
  getKeyField,
  isBlankValue,
  writeRegisters,
} from '@/services/records/registers';

const countFilingLevels = ({type, category, value}: Item) =>
  [type, category, value].filter(Boolean).length;

/**
 * `kept` with the tags and projects of `copy`, and its blanks filled from it.
 * Typed text that differs is added to the note, so none is lost.
 */
export function combineItems(kept: Item, copy: Item): Item {
  const differences = diffRegisters(kept, copy).filter(
    ({after}) => !isBlankValue(after),
  );
  const taken = differences.filter(({key, before}) =>
    key === 'filing'
      ? countFilingLevels(copy) > countFilingLevels(kept)
      : isBlankValue(before),
  );
  const otherTexts = differences.flatMap(({key, before, after}) => {
    const {input, label} = getKeyField('item', key) ?? {};
    const isLine = input === 'line' && typeof after === 'string';
    return isLine && before ? `${label}: ${after}` : [];
  });
  const notes = uniq([kept.note, copy.note, ...otherTexts]).filter(Boolean);
  return {
    ...writeRegisters(
      kept,
      taken.map(({key, after}) => ({key, value: after})),
    ),
    rating: Math.max(kept.rating, copy.rating),
    note: notes.join('\n') || null,
  };
}
