import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import type {ImportSource, IncomingFile} from '@/services/capabilities/imports';
import type {FileStore} from '@/services/capabilities/storage';
import type {MetadataFields} from '@/services/metadata/read/fields';
import {MAX_XMP_BYTES, parseXmp} from '@/services/metadata/read/xmp';
import {UserFacingError} from '@/utils/errors';
import {removeExtension} from '@/utils/fileNames';
import {getExtension} from '@/utils/uri';

import {REASONS} from './outcomes';

export type ImportEntry = {
  source: ImportSource;
  sidecar?: IncomingFile;
  /** Files of one name came from several directories, so the pairing is unknown. */
  isAmbiguous?: boolean;
};

export function isSidecar(source: ImportSource): source is IncomingFile {
  return 'uri' in source && getExtension(source.name) === 'xmp';
}

/** File systems differ in case and in Unicode normalisation. */
function toNameKey(name: string): string {
  return name.normalize().toLowerCase();
}

/**
 * Gives IMG_1.jpg its IMG_1.jpg.xmp (darktable, digiKam) or IMG_1.xmp
 * (Lightroom). A sidecar that no file takes stays an entry of its own.
 */
export function pairSidecars(sources: ImportSource[]): ImportEntry[] {
  const [sidecars, mediaSources] = partition(sources, isSidecar);
  const getKey = (source: ImportSource) => toNameKey(source.name);
  const sidecarsByName = new Map(Object.entries(groupBy(sidecars, getKey)));
  const mediaByName = groupBy(mediaSources, getKey);
  const pairedSidecars = new Set<IncomingFile>();
  const entries = mediaSources.map((source): ImportEntry => {
    const name = getKey(source);
    const matches =
      sidecarsByName.get(`${name}.xmp`) ??
      sidecarsByName.get(`${removeExtension(name)}.xmp`);
    if (!matches) return {source};
    matches.forEach(sidecar => pairedSidecars.add(sidecar));
    const isAmbiguous = matches.length > 1 || mediaByName[name]?.length !== 1;
    return {source, sidecar: matches[0], isAmbiguous};
  });
  const unpairedSidecars = sidecars.filter(file => !pairedSidecars.has(file));
  return [...entries, ...unpairedSidecars.map(source => ({source}))];
}

/**
 * A bad sidecar fails its photo. Imported without its keywords, the photo
 * would be skipped as a duplicate once the sidecar was repaired.
 */
export async function readSidecar(
  files: FileStore,
  {uri}: IncomingFile,
): Promise<MetadataFields> {
  const info = await files.getInfo(uri);
  if (!info || info.size > MAX_XMP_BYTES) {
    throw new UserFacingError(REASONS.malformedSidecar);
  }
  const bytes = await files.readBytes(uri);
  try {
    return parseXmp(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (cause) {
    throw new UserFacingError(REASONS.malformedSidecar, {cause});
  }
}
