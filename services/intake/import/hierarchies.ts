/** Reads places and authors from a keyword hierarchy, before it is flattened. */

import once from 'lodash/once';
import union from 'lodash/union';
import atlas from 'world-atlas/countries-110m.json';

import {
  isAuthorHeading,
  isPlaceHeading,
  isTravelHeading,
} from '@/services/metadata/keywordHeadings';
import {CREATOR_TOOL, splitKeywordPath} from '@/services/metadata/keywordPaths';
import type {MetadataFields} from '@/services/metadata/read/fields';
import type {Item} from '@/services/records/records';
import {foldText} from '@/utils/foldText';

/** What the atlas lacks or spells another way. Folded. */
const OTHER_REGIONS =
  'africa,america,americas,north america,south america,asia,europe,oceania,scandinavia,uk,great britain,england,scotland,wales,usa,united states,holland,the netherlands,czech republic,korea,singapore,hong kong,malta,monaco';

/** Between a heading and a name: "A", "20th century", "Finnish", "Modernists". */
const GROUP_LABEL =
  /^.$|^.-.$|\d(th|0s)|^\p{L}+(ish|ese|ian|can|ists?|ism)$|^(dutch|french|german|swiss|nordic|modern|contemporary)$/iu;

const getRegionNames = once(
  () =>
    new Set([
      ...OTHER_REGIONS.split(','),
      ...atlas.objects.countries.geometries.map(({properties}) =>
        foldText((properties as {name: string}).name),
      ),
    ]),
);

const isRegion = (label: string) => getRegionNames().has(foldText(label));

/** Bridge can also write whole paths as flat keywords. */
function listHierarchies({keywords, keywordPaths}: MetadataFields): string[][] {
  return union(keywordPaths, keywords)
    .map(splitKeywordPath)
    .filter(labels => labels.length > 1);
}

/** The names under a heading such as "Architects", and those headings. */
export function findAuthors(
  metadata: MetadataFields,
): {heading: string; name: string}[] {
  return listHierarchies(metadata).flatMap(labels => {
    const heading = labels.slice(0, -1).find(isAuthorHeading);
    if (!heading) return [];
    const candidates = labels
      .slice(labels.indexOf(heading) + 1)
      .filter(label => !isRegion(label) && !isAuthorHeading(label));
    const name =
      candidates.find(label => !GROUP_LABEL.test(label)) ?? candidates.at(-1);
    return name ? [{heading, name}] : [];
  });
}

/** A country under another heading, as in "Styles|Japan|…", starts no place. */
function listPlaceLabels(labels: string[], knownNames: string[]): string[] {
  const start = labels.findIndex((label, index) => {
    if (isPlaceHeading(label)) return index < labels.length - 1;
    return (
      labels.slice(0, index).every(isTravelHeading) &&
      (isRegion(label) || knownNames.includes(foldText(label)))
    );
  });
  if (start < 0) return [];
  const end = labels.findIndex(isAuthorHeading);
  return labels.slice(start, end < 0 ? undefined : end);
}

/** `names` holds every place, and `sublocations` those finer than a town. */
export function findImportedPlaces(
  metadata: MetadataFields,
): Item['importedPlaces'] {
  const {areaNames, sublocations = [], city, state, country} = metadata;
  const fieldNames = union(sublocations, areaNames);
  const foldedNames = fieldNames.map(foldText);
  const labels = listHierarchies(metadata).flatMap(path =>
    listPlaceLabels(path, foldedNames),
  );
  const names = union(fieldNames, labels);
  if (names.length === 0) return null;
  // Our own export writes its whole place name, town included, as the sublocation.
  const isOwnExport = metadata.creatorTool === CREATOR_TOOL;
  return {
    names,
    sublocations: isOwnExport ? [] : union(sublocations),
    area: {
      ...(city && {city}),
      ...(state && {state}),
      ...(country && {country}),
    },
  };
}
