/** A feed image's captions, run together as one numbered list. */

import difference from 'lodash/difference';

import type {CaptionPart} from '../text/captionParts';
import {createPhrases, DROP_ORDER, type CaptionBox} from '../text/fitCaption';
import {EN_SPACE, flowPhrases, type Phrase} from '../text/flowPhrases';
import {formatPlateNumber} from './captions';
import type {Plate} from './page';

type Entry = {plate: Plate; parts: CaptionPart[]};

const ENTRY_SEPARATOR = EN_SPACE.repeat(2);

function listPhrases({plate, parts}: Entry): Phrase[] {
  const [first, ...others] = createPhrases(parts, EN_SPACE);
  if (!first) return [];
  const text = `${formatPlateNumber(plate.number)} ${first.text}`;
  return [{text, weight: 'medium', separator: ENTRY_SEPARATOR}, ...others];
}

/** An entry always keeps its last part. */
function dropPart({plate, parts}: Entry, name: string): Entry {
  const kept = parts.filter(part => part.name !== name);
  return {plate, parts: kept.length > 0 ? kept : parts};
}

/** Drops one kind of part from every entry at a time. Null if it never fits. */
export function fitCaptionList(plates: Plate[], box: CaptionBox) {
  let entries = plates.map(plate => ({plate, parts: plate.caption}));
  const flowEntries = () =>
    flowPhrases(entries.flatMap(listPhrases), box.fontSize, box.width);

  let lines = flowEntries();
  for (const name of DROP_ORDER) {
    if (lines.length <= box.maxLineCount) break;
    if (!entries.some(({parts}) => parts.some(part => part.name === name)))
      continue;
    entries = entries.map(entry => dropPart(entry, name));
    lines = flowEntries();
  }
  if (lines.length > box.maxLineCount) return null;
  const omissions = entries.flatMap(({plate, parts}) =>
    difference(plate.caption, parts).map(({name}) => ({name, plate})),
  );
  return {lines, omissions};
}
