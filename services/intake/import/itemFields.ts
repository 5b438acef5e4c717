import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import {CREATOR_TOOL} from '@/services/metadata/keywordPaths';
import type {MetadataFields} from '@/services/metadata/read/fields';
import {mapXmpFields} from '@/services/metadata/xmpFields';
import type {Item} from '@/services/records/records';

import {classifyKeywords, removeFiling} from './classifyKeywords';
import {findAuthors, findImportedPlaces} from './hierarchies';
import {fitTextLimits} from './textLimits';

/** "Klippan, Sweden", as the geocoder would say it. */
function formatPlaceName(metadata: MetadataFields): string | undefined {
  const {sublocations = [], city, state, country, position} = metadata;
  if (metadata.creatorTool === CREATOR_TOOL && sublocations[0])
    return sublocations[0];
  const locality = city ?? sublocations[0];
  // The geocoder knows better than a country alone.
  if (!locality && position) return undefined;
  return uniq(compact([locality ?? state, country])).join(', ');
}

/**
 * The descriptive fields that a file's metadata sets. `author` is the architect
 * or artist, never the photographer, who is the credit.
 */
export function toItemFields(
  metadata: MetadataFields,
  origin: Item['source'],
): Partial<Item> {
  const isOwnExport = metadata.creatorTool === CREATOR_TOOL;
  const authors = isOwnExport ? [] : findAuthors(metadata);
  const author =
    metadata.artworkCreator ?? uniq(authors.map(({name}) => name)).join(', ');
  const classification = classifyKeywords(
    metadata,
    authors.flatMap(({heading, name}) =>
      author.includes(name) ? [heading, name] : heading,
    ),
  );
  return {
    ...(origin === 'share' ? removeFiling(classification) : classification),
    ...metadata.position,
    ...fitTextLimits(
      {
        ...mapXmpFields(({name}) => metadata[name]),
        title: metadata.title,
        author,
        placeName: formatPlaceName(metadata),
        credit: metadata.credit ?? metadata.photographer,
      },
      // The description of our own export is a caption made from the other fields.
      isOwnExport ? metadata.userComment : metadata.description,
    ),
    importedPlaces: findImportedPlaces(metadata),
    rating: metadata.rating ?? 0,
    favourite: metadata.favourite ?? false,
    year: metadata.artworkYear ?? null,
    yearEnd: metadata.artworkYearEnd ?? null,
  };
}
