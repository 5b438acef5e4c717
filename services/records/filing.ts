/** The rules that tie type, category, value, room and status together. */

import {getTermLabel} from '@/constants/vocabulary';
import {foldText} from '@/utils/foldText';

import type {Item, Tag} from './records';

export type Filing = Pick<Item, 'type' | 'category' | 'value' | 'room'>;

export const STATUS_LABELS: Record<Item['status'], string> = {
  untagged: 'Untagged',
  partial: 'Partially tagged',
  filed: 'Filed',
};

// Ids are dotted paths, so this also holds for terms of a newer vocabulary.
function keepIfChild(id: string | null, parentId: string | null) {
  return parentId !== null && id?.startsWith(`${parentId}.`) ? id : null;
}

export function deriveStatus({type, category}: Filing): Item['status'] {
  if (type === null) return 'untagged';
  return category === null ? 'partial' : 'filed';
}

/** Equal for tags that differ only in case or accents. */
export function getTagKey(tag: Tag): string {
  return `${tag.facet}:${foldText(tag.value)}`;
}

export function getTagLabel(tag: Tag): string {
  return tag.facet === 'keyword' ? tag.value : getTermLabel(tag.value);
}

/** Removes `tag` if `tags` has it, and adds it otherwise. */
export function toggleTag(tags: Tag[], tag: Tag): Tag[] {
  const otherTags = tags.filter(other => getTagKey(other) !== getTagKey(tag));
  return otherTags.length < tags.length ? otherTags : [...tags, tag];
}

/** The term ids from type down to value or room. */
export function listFilingIds({type, category, value, room}: Filing): string[] {
  return [type, category, value, room].filter(id => id !== null);
}

/** "Building", "Civic", "Atrium" */
export function listFilingLabels(filing: Filing): string[] {
  return listFilingIds(filing).map(getTermLabel);
}

/** Drops terms whose parent changed. */
export function normalizeFiling(filing: Filing): Filing {
  const category = keepIfChild(filing.category, filing.type);
  return {
    type: filing.type,
    category,
    value: keepIfChild(filing.value, category),
    room: filing.type === 'building' ? filing.room : null,
  };
}
