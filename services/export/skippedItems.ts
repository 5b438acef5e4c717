import type {Item} from '@/services/records/records';
import {formatDateTime} from '@/utils/dates';

const REASONS = {
  waiting: 'Its file is not on this device yet.',
  developing: 'It is still being developed. Try again in a moment.',
  uncleanable:
    'Its file is damaged or of a kind that Spolia cannot clear of hidden location.',
  damagedInBackup:
    'Its file is missing or damaged in this copy of the archive.',
};

export type SkipReason = keyof typeof REASONS;

/** `name` and `reason` are shown to users. */
export type SkippedItem = {id: string; name: string; reason: string};

export function describeSkippedItem(
  item: Item,
  reason: SkipReason,
): SkippedItem {
  const name = [item.title, item.importedName, formatDateTime(item.capturedAt)]
    .filter(Boolean)
    .join(' · ');
  return {id: item.id, name, reason: REASONS[reason]};
}
