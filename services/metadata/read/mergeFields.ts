/** Decides which block wins where a file says the same thing twice. */

import defaults from 'lodash/defaults';
import union from 'lodash/union';

import {CREATOR_TOOL} from '../keywordPaths';
import type {MetadataFields} from './fields';

/** IPTC cuts a keyword at 64 bytes, or just before a multi-byte character. */
const TRUNCATED_KEYWORD_BYTES = 61;

type FieldSources = Partial<
  Record<'sidecar' | 'xmp' | 'iptc' | 'camera', MetadataFields>
>;

/** For each field, the value of the first of `sources` that has one. */
export function coalesceFields(sources: MetadataFields[]): MetadataFields {
  return sources.reduce((merged, source) => defaults(merged, source), {});
}

/** True for the IPTC copy of an XMP keyword that was cut short or lost letters. */
function isLossyCopy(keyword: string, xmpKeywords: string[]): boolean {
  if (xmpKeywords.length > 0 && keyword.includes('?')) return true;
  return (
    new TextEncoder().encode(keyword).length >= TRUNCATED_KEYWORD_BYTES &&
    xmpKeywords.some(other => other.startsWith(keyword.slice(0, -1)))
  );
}

/**
 * The camera (EXIF, or a video's own boxes) wins for date and position, and the
 * latest editor for the rest. Keywords and place names add up. Our own XMP is
 * otherwise taken whole.
 */
export function mergeFields(sources: FieldSources): MetadataFields {
  const {sidecar = {}, xmp = {}, iptc = {}, camera = {}} = sources;
  const blocks = [sidecar, xmp, iptc, camera];
  const merged = coalesceFields(blocks);
  const placeNames = {
    sublocations: blocks.flatMap(block => block.sublocations ?? []),
    areaNames: blocks.flatMap(block => block.areaNames ?? []),
  };
  const {capturedAt, position} = coalesceFields([camera, merged]);

  const latestXmp = sources.sidecar ?? xmp;
  if (latestXmp.creatorTool === CREATOR_TOOL) {
    const {photographer, copyright} = merged;
    const original = {capturedAt, position, photographer, copyright};
    return coalesceFields([placeNames, latestXmp, original]);
  }

  const iptcKeywords = iptc.keywords?.filter(
    keyword => !isLossyCopy(keyword, xmp.keywords ?? []),
  );
  return {
    ...merged,
    ...placeNames,
    capturedAt,
    position,
    keywords: union(
      sidecar.keywords,
      xmp.keywords,
      iptcKeywords,
      camera.keywords,
    ),
    keywordPaths: union(sidecar.keywordPaths, xmp.keywordPaths),
  };
}
