import {formatCaption, type CaptionFields} from '@/services/records/caption';

import {normalizeLine, truncateText} from './fitText';
import {measureText, type Font} from './measureText';

/** A caption that is too wide drops Place, then Category, then is truncated. */
export function fitCaption(
  fields: CaptionFields,
  font: Font,
  maxWidth: number,
): string {
  const candidates = [
    fields,
    {...fields, placeName: null},
    {...fields, placeName: null, category: null},
  ]
    .map(candidate => normalizeLine(formatCaption(candidate)))
    .filter(caption => caption !== '');
  return (
    candidates.find(caption => measureText(caption, font) <= maxWidth) ??
    truncateText(candidates.at(-1) ?? '', font, maxWidth)
  );
}
