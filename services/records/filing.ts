/** The rules that tie type, category, value, typology, room and status together. */

import {getTermLabel} from '@/constants/vocabulary';
import {foldText} from '@/utils/foldText';

import type {Item, Tag} from './records';

export type Filing = Pick<Item, 'type' | 'category' | 'value' | 'room'>;

export type FilingWithTypology = Filing & Pick<Item, 'typology'>;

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

/** The path in the Reference tree: from type down to value, or to a Building's room. */
export function listFilingIds({type, category, value, room}: Filing): string[] {
  const lastId = type === 'building' ? room : value;
  return [type, category, lastId].filter(id => id !== null);
}

/** The typology and room that `listFilingIds` omits. Empty for a Building. */
export function listContextIds(filing: FilingWithTypology): string[] {
  if (filing.type === 'building') return [];
  return [filing.typology, filing.room].filter(id => id !== null);
}

/** A Building's typology is its category. */
export function getTypology(filing: FilingWithTypology): string | null {
  return keepIfChild(filing.category, 'building') ?? filing.typology;
}

/** "Building", "Civic", "Atrium" */
export function listFilingLabels(filing: Filing): string[] {
  return listFilingIds(filing).map(getTermLabel);
}

/** Drops terms whose parent changed, and stores the typology in its type's field. */
export function normalizeFiling(
  filing: FilingWithTypology,
): FilingWithTypology {
  const {type, room} = filing;
  const isBuilding = type === 'building';
  const typology = type === null ? filing.typology : getTypology(filing);
  const category = isBuilding ? typology : keepIfChild(filing.category, type);
  return {
    type,
    category,
    value: keepIfChild(filing.value, category),
    typology: isBuilding ? null : typology,
    room,
  };
}

/**
 * `current` with `changes`. The type is applied first, so that a Building's
 * category becomes its typology before a new category replaces it.
 */
export function changeFiling(
  current: FilingWithTypology,
  changes: Partial<FilingWithTypology>,
): FilingWithTypology {
  const {type = current.type} = changes;
  return normalizeFiling({...normalizeFiling({...current, type}), ...changes});
}
