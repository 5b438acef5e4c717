/** Finds the places that a file names, before its hierarchy is flattened. */

import union from 'lodash/union';
import atlas from 'world-atlas/countries-110m.json';

import {CREATOR_TOOL, splitKeywordPath} from '@/services/metadata/keywordPaths';
import type {MetadataFields} from '@/services/metadata/read/fields';
import type {Item} from '@/services/records/records';
import {foldText} from '@/utils/foldText';

/** What people call the branch of a keyword list that holds places. Folded. */
const PLACE_HEADINGS = new Set(
  [
    'place places location locations where geo geography sites address addresses',
    'country countries region regions cities towns streets travel',
    'africa america americas asia europe oceania uk usa',
    'ort orte wo lieu lieux lugar lugares locais luogo luoghi plaats plaatsen',
    'locatie locaties steder platser paikat miejsca места 場所 地点 장소',
  ].flatMap(line => line.split(' ')),
);

const COUNTRY_NAMES = new Set(
  atlas.objects.countries.geometries.map(({properties}) =>
    foldText((properties as {name: string}).name),
  ),
);

/** Headings are often decorated to sort first: "[3 WHERE]", "~Places". */
function isPlaceHeading(label: string): boolean {
  const words = foldText(label).match(/\p{L}+/gu);
  return words?.every(word => PLACE_HEADINGS.has(word)) ?? false;
}

/** `labels` from the first parent that is a heading, a country or a known name. */
function listPlaceLabels(labels: string[], knownNames: string[]): string[] {
  const start = labels.slice(0, -1).findIndex(label => {
    const name = foldText(label);
    return (
      isPlaceHeading(label) ||
      COUNTRY_NAMES.has(name) ||
      knownNames.includes(name)
    );
  });
  return start < 0 ? [] : labels.slice(start);
}

/** `names` holds every place, and `sublocations` those finer than a town. */
export function findImportedPlaces(
  metadata: MetadataFields,
): Item['importedPlaces'] {
  const {areaNames, sublocations = [], keywords, keywordPaths} = metadata;
  const fieldNames = union(sublocations, areaNames);
  const foldedNames = fieldNames.map(foldText);
  // Bridge can also write whole paths as flat keywords.
  const labels = union(keywordPaths, keywords).flatMap(path =>
    listPlaceLabels(splitKeywordPath(path), foldedNames),
  );
  const names = union(fieldNames, labels);
  if (names.length === 0) return null;
  // Our own export writes its whole place name, town included, as the sublocation.
  const isOwnExport = metadata.creatorTool === CREATOR_TOOL;
  return {names, sublocations: isOwnExport ? [] : sublocations};
}
