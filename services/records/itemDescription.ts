import {formatCaption, type CaptionFields} from './caption';
import {STATUS_LABELS} from './filing';
import type {Item} from './records';

export type DescriptionFields = CaptionFields &
  Pick<Item, 'kind' | 'title' | 'status'>;

/** The accessible name of an item: "Photo, Opera House, Public · 2008". */
export function describeItem(item: DescriptionFields): string {
  return [
    item.kind === 'video' ? 'Video' : 'Photo',
    item.title,
    item.status === 'filed' ? formatCaption(item) : STATUS_LABELS[item.status],
  ]
    .filter(Boolean)
    .join(', ');
}
