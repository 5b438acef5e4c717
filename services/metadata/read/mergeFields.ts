/** Decides which source wins where a file says the same thing twice. */

import defaults from 'lodash/defaults';
import uniq from 'lodash/uniq';

import {CREATOR_TOOL} from '../keywordPaths';
import {cleanText, type MetadataFields} from './fields';

/** The latest editor first. */
const FIELD_PRECEDENCE = [
  'sidecar',
  'xmp',
  'iptc',
  'windows',
  'camera',
] as const;

export type FieldSources = Partial<
  Record<(typeof FIELD_PRECEDENCE)[number], MetadataFields>
>;

/** What cameras and apps write as the title or description of every picture. */
const BOILERPLATE_PATTERNS = [
  /^[A-Z\d -]{0,40}DIGITAL (STILL )?CAMERA$/,
  /^(SONY DSC|SAMSUNG( CSC| CAMERA PICTURES)?|Exif_JPEG_\w+|MINOLTA DSC)$/i,
  /^(DCIM[\\/].*|<[^>]*(Digimax|Samsung|KENOX|VLUU)[^>]*>)$/i,
  /^(Processed with VSCO.*|Created with GIMP|Screenshot)$/,
  /^(default|dav|cof|sdr|mde|ptr|rhdr|oznor\w*|_cuva)$/,
];

/** IPTC cuts a keyword at 64 bytes, or just before a multi-byte character. */
const TRUNCATED_KEYWORD_BYTES = 61;

const KEYWORD_SEPARATOR = /[;；\r\n]/;

/** For each field, the value of the first of `sources` that has one. */
export function coalesceFields(sources: MetadataFields[]): MetadataFields {
  return sources.reduce((merged, source) => defaults(merged, source), {});
}

/** True for the IPTC copy of an XMP keyword that was cut short or lost letters. */
function isLossyCopy(keyword: string, xmpKeywords: string[] = []): boolean {
  if (xmpKeywords.length > 0 && keyword.includes('?')) return true;
  return (
    new TextEncoder().encode(keyword).length >= TRUNCATED_KEYWORD_BYTES &&
    xmpKeywords.some(other => other.startsWith(keyword.slice(0, -1)))
  );
}

function listKeywords(sources: FieldSources): string[] {
  const entries = FIELD_PRECEDENCE.flatMap(name =>
    (sources[name]?.keywords ?? []).filter(
      entry => name !== 'iptc' || !isLossyCopy(entry, sources.xmp?.keywords),
    ),
  );
  return uniq(
    entries
      .flatMap(entry => entry.split(KEYWORD_SEPARATOR))
      .flatMap(keyword => cleanText(keyword) ?? []),
  );
}

/** Keywords and place names add up. Our own XMP is otherwise taken whole. */
export function mergeFields(sources: FieldSources): MetadataFields {
  const blocks = FIELD_PRECEDENCE.flatMap(name => sources[name] ?? []);
  const merged = coalesceFields(blocks);
  const placeNames = {
    sublocations: blocks.flatMap(block => block.sublocations ?? []),
    areaNames: blocks.flatMap(block => block.areaNames ?? []),
  };

  const latestXmp = [sources.sidecar, sources.xmp].find(
    block => block?.creatorTool ?? block?.keywords,
  );
  if (latestXmp?.creatorTool === CREATOR_TOOL) {
    const {position, photographer, copyright, favourite} = merged;
    const original = {position, photographer, copyright, favourite};
    return coalesceFields([placeNames, latestXmp, original]);
  }

  const isWritten = (text = '') =>
    text !== '' &&
    text !== merged.cameraModel &&
    !BOILERPLATE_PATTERNS.some(pattern => pattern.test(text));
  return {
    ...merged,
    ...placeNames,
    creatorTool: latestXmp?.creatorTool,
    title: blocks.map(block => block.title).find(isWritten),
    description: blocks.map(block => block.description).find(isWritten),
    keywords: listKeywords(sources),
    keywordPaths: uniq(blocks.flatMap(block => block.keywordPaths ?? [])),
  };
}
