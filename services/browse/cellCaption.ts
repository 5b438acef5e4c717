import {getTermLabel} from '@/constants/vocabulary';
import {formatCaption} from '@/services/records/caption';
import {STATUS_LABELS} from '@/services/records/filing';
import type {GridItem} from '@/services/search/cells';

/** The two lines under a whole picture: the best two things known about it. */
export function listCaptionLines(item: GridItem): string[] {
  const termId = item.value ?? item.category;
  const term = termId ? getTermLabel(termId) : STATUS_LABELS[item.status];
  const lines = [
    item.title ?? term,
    formatCaption({...item, category: null, value: null, placeName: null}),
    item.material && getTermLabel(item.material),
    item.placeName,
    item.title && term,
  ];
  return lines.filter((line): line is string => Boolean(line)).slice(0, 2);
}
