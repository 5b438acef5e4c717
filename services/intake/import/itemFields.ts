import {CREATOR_TOOL} from '@/services/metadata/keywordPaths';
import type {MetadataFields} from '@/services/metadata/read/fields';
import {mapXmpFields} from '@/services/metadata/xmpFields';
import type {Item} from '@/services/records/records';

import {classifyKeywords, removeFiling} from './classifyKeywords';
import {findImportedPlaces} from './importedPlaces';

/**
 * The descriptive fields that a file's metadata sets. `author` is the architect
 * or artist, so it comes from the Artwork fields, never from the photographer.
 */
export function toItemFields(
  metadata: MetadataFields,
  origin: Item['source'],
): Partial<Item> {
  const classification = classifyKeywords(metadata);
  // The description of our own export is a caption made from the other fields.
  const isOwnExport = metadata.creatorTool === CREATOR_TOOL;
  return {
    ...(origin === 'share' ? removeFiling(classification) : classification),
    importedPlaces: findImportedPlaces(metadata),
    title: metadata.title ?? null,
    note: isOwnExport ? null : (metadata.description ?? null),
    rating: metadata.rating ?? 0,
    author: metadata.artworkCreator ?? null,
    year: metadata.artworkYear ?? null,
    yearEnd: metadata.artworkYearEnd ?? null,
    ...mapXmpFields(({name}) => metadata[name] ?? null),
  };
}
