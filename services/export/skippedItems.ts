import type {Item} from '@/services/records/records';
import {formatDateTime} from '@/utils/dates';

const REASONS = {
  waiting: 'Its file is not on this device yet.',
  developing: 'It is still being developed. Try again in a moment.',
  uncleanable:
    'Its file is damaged or of a kind that Spolia cannot clear of hidden location.',
  damaged:
    'Its original is missing or damaged on this device. Restore a backup, or import it again.',
  damagedInBackup:
    'Its file is missing or damaged in this copy of the archive.',
};

export type SkipReason = keyof typeof REASONS;

/** `name` and `reason` are shown to users. */
export type SkippedItem = {id: string; name: string; reason: string};

function getItemName(item: Item): string {
  return [item.title, item.importedName, formatDateTime(item.capturedAt)]
    .filter(Boolean)
    .join(' · ');
}

export function describeSkippedItem(
  item: Item,
  reason: SkipReason,
): SkippedItem {
  return {id: item.id, name: getItemName(item), reason: REASONS[reason]};
}
