/**
 * Search text is folded to lower case, and every token is preceded by its
 * field's upper-case marker and a space: "A alvarA aalto". A substring test for
 * " art" therefore matches only from the start of a word, and the marker tells
 * whether the match is in a disabled field. Each punctuation mark and each
 * character of a script without spaces is a token of its own.
 */

import uniq from 'lodash/uniq';

import type {OptionalField, TagFacet} from '@/constants/fields';
import {getTermLabel} from '@/constants/vocabulary';
import {formatYear} from '@/services/records/caption';
import {getTagLabel, listFilingLabels} from '@/services/records/filing';
import type {Item, Project} from '@/services/records/records';
import {foldText} from '@/utils/foldText';

/** Stored in the database: a change needs a migration. */
export const FIELD_MARKERS = {
  room: 'R',
  materials: 'M',
  concepts: 'C',
  keywords: 'K',
  title: 'T',
  author: 'A',
  year: 'Y',
  project: 'P',
  place: 'L',
  source: 'S',
  credit: 'D',
  note: 'N',
} satisfies Partial<Record<OptionalField, string>>;

export type SearchableField = keyof typeof FIELD_MARKERS;

const ALWAYS_ENABLED_MARKER = 'X';

const TAG_MARKERS: Record<TagFacet, string> = {
  material: FIELD_MARKERS.materials,
  concept: FIELD_MARKERS.concepts,
  keyword: FIELD_MARKERS.keywords,
};

// Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han and Hangul.
const UNSPACED_SCRIPTS =
  '\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{323af}';

const TOKEN_PATTERN = new RegExp(
  `(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}\\p{M}])+|[^\\s\\p{C}]`,
  'gu',
);

// "Aalto, Alvar" should find "Alvar Aalto".
const TRAILING_PUNCTUATION = /([^,.;:])[,.;:]+$/;

function tokenizeText(text: string): string[] {
  return foldText(text).match(TOKEN_PATTERN) ?? [];
}

function markTokens(marker: string, text: string | null): string {
  return text ? ['', ...tokenizeText(text)].join(`${marker} `) : '';
}

export function buildItemSearchText(item: Item): string {
  const filingLabels = listFilingLabels({...item, room: null});
  const year = item.year === null ? null : formatYear(item.year);
  return [
    ...filingLabels.map(label => markTokens(ALWAYS_ENABLED_MARKER, label)),
    ...item.tags.map(tag =>
      markTokens(
        TAG_MARKERS[tag.facet],
        tag.facet in TAG_MARKERS ? getTagLabel(tag) : null,
      ),
    ),
    markTokens(FIELD_MARKERS.room, item.room && getTermLabel(item.room)),
    markTokens(FIELD_MARKERS.title, item.title),
    markTokens(FIELD_MARKERS.author, item.author),
    markTokens(FIELD_MARKERS.year, year),
    markTokens(FIELD_MARKERS.place, item.placeName),
    markTokens(FIELD_MARKERS.source, item.sourceText),
    markTokens(FIELD_MARKERS.credit, item.credit),
    markTokens(FIELD_MARKERS.note, item.note),
    markTokens(ALWAYS_ENABLED_MARKER, item.recognisedText),
  ]
    .filter(Boolean)
    .join('\n');
}

export function buildProjectSearchText(project: Project): string {
  return markTokens(FIELD_MARKERS.project, project.name);
}

export function listTokens(searchText: string): string[] {
  return searchText.match(/[^\sA-Z]+/g) ?? [];
}

/** The tokens of each word in `query`. A word's tokens must match in a row. */
export function parseSearchWords(query: string): string[][] {
  return uniq(query.split(/\s+/))
    .map(word => tokenizeText(word.replace(TRAILING_PUNCTUATION, '$1')))
    .filter(tokens => tokens.length > 0);
}
