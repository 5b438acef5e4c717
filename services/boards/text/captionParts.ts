/** What a plate's caption says, before it is fitted to a width. */

import {getTermLabel} from '@/constants/vocabulary';
import {formatCaption} from '@/services/records/caption';
import type {Item} from '@/services/records/records';
import {normalizeLine} from '@/utils/normalizeLine';

import type {BoardDesign} from '../boardDesign';

export type CaptionPart = {
  /** What the composer calls it when it has no room. */
  name: string;
  /** The parts of one group share a line. */
  group: 'heading' | 'details' | 'tags' | 'credits';
  text: string;
};

export type CaptionOptions = Pick<
  BoardDesign,
  'captions' | 'showCaptions' | 'showPlaces' | 'showCredits'
> & {showTags?: boolean};

const NO_DETAILS = {category: null, author: null, year: null, placeName: null};

function createParts(
  group: CaptionPart['group'],
  textsByName: Record<string, string | null>,
): CaptionPart[] {
  return Object.entries(textsByName)
    .map(([name, text]) => ({name, group, text: normalizeLine(text ?? '')}))
    .filter(part => part.text !== '');
}

function formatTags({tags}: Item, facet: string): string {
  return tags
    .filter(tag => tag.facet === facet)
    .map(tag => getTermLabel(tag.value))
    .join(', ');
}

/** A plate's own caption replaces all that comes from its tags. */
function listDescriptionParts(item: Item, options: CaptionOptions) {
  const ownCaption = createParts('heading', {
    caption: options.captions[item.id] ?? null,
  });
  if (ownCaption.length > 0) return ownCaption;

  const {category, value, year, yearEnd} = item;
  const parts = [
    ...createParts('heading', {title: item.title}),
    ...createParts('details', {
      category: formatCaption({...NO_DETAILS, category, value}),
      author: item.author,
      year: formatCaption({...NO_DETAILS, year, yearEnd}),
      place: options.showPlaces ? item.placeName : null,
    }),
  ];
  if (!options.showTags) return parts;
  const materials = formatTags(item, 'material');
  const concepts = formatTags(item, 'concept');
  return [...parts, ...createParts('tags', {materials, concepts})];
}

export function listCaptionParts(
  item: Item,
  options: CaptionOptions,
): CaptionPart[] {
  const credits = {credit: item.credit, source: item.sourceText};
  return [
    ...(options.showCaptions ? listDescriptionParts(item, options) : []),
    ...(options.showCredits ? createParts('credits', credits) : []),
  ];
}

/** The text of one group's line. Empty if the caption has no such part. */
export function joinCaptionGroup(
  parts: CaptionPart[],
  group: CaptionPart['group'],
): string {
  return parts
    .filter(part => part.group === group)
    .map(part => part.text)
    .join(' · ');
}
