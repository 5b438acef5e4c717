/** Finds the files that belong to a picture: its sidecars and its motion part. */

import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import {removeExtension} from '@/utils/fileNames';

import {getFileKind} from './sources/fileKinds';
import type {SourceFile} from './sources/sourceFile';

const TAKEOUT_SUFFIX = '.supplemental-metadata';
/** Takeout cuts a sidecar's name to this length, before ".json". */
const TAKEOUT_STEM_LENGTH = 46;
const CUT_SUFFIX = /\.[a-z-]*(?=(?:\(\d+\))?\.json$)/;
/** An edited copy shares the original's sidecar. */
const EDITED_SUFFIX =
  /-(edited|bearbeitet|modifié|editad[oa]|modificato|bewerkt|redigerad|edytowane|redigert|redigeret|muokattu|編集済み|ed?i?t?e?(?<=.{46})(?=\.\w+$))/;
/** "a(1).jpg" has the sidecar "a.jpg(1).json". */
const NUMBERED_NAME = /^(.*)(\(\d+\))(\.\w+)$/;
/** Takeout's files about an album or an account. */
const TAKEOUT_INDEX =
  /^(m[eé]tad\S+|print-subscriptions|shared_album_comments|user-generated-memory-titles)\.json$/i;

export type ImportEntry = {
  source: SourceFile;
  sidecars: SourceFile[];
  /** Files of one name came from several directories, so the pairing is unknown. */
  isAmbiguous: boolean;
  /** A still has the same name, so a video may be its motion part. */
  hasStill: boolean;
};

function listTakeoutNames(name: string): string[] {
  const [, stem, number, extension] = NUMBERED_NAME.exec(name) ?? [];
  // Cut before its number, a name would match the first copy's sidecar.
  const isNumberCut = stem !== undefined && stem.length >= TAKEOUT_STEM_LENGTH;
  const forms = [{base: name, suffix: ''}];
  if (number) forms.push({base: `${stem}${extension}`, suffix: number});
  return forms.flatMap(({base, suffix}) =>
    [base + TAKEOUT_SUFFIX, base, removeExtension(base)]
      .flatMap(whole =>
        isNumberCut && !suffix
          ? whole
          : [whole, whole.slice(0, TAKEOUT_STEM_LENGTH)],
      )
      .map(start => `${start}${suffix}.json`),
  );
}

/** For each kind of sidecar, the names that it may have. The first found wins. */
const SIDECAR_NAMES: ((name: string) => string[])[] = [
  // darktable and digiKam, then Lightroom.
  name => [`${name}.xmp`, `${removeExtension(name)}.xmp`],
  name =>
    uniq([name, name.replace(EDITED_SUFFIX, '')]).flatMap(listTakeoutNames),
];

/** File systems differ in case and in Unicode normalisation. */
const foldName = (name: string) => name.normalize().toLowerCase();
/** "a.jpg.suppl.json" gives "a.jpg.supplemental-metadata.json". */
const completeSuffix = (name: string) =>
  name.replace(CUT_SUFFIX, suffix =>
    TAKEOUT_SUFFIX.startsWith(suffix) ? TAKEOUT_SUFFIX : suffix,
  );
const toPath = (file: SourceFile, name = foldName(file.name)) =>
  `${file.directoryPath ?? ''}/${completeSuffix(name)}`;

function groupByPath(files: SourceFile[]) {
  const groups = new Map<string, SourceFile[]>();
  for (const file of files) {
    const path = toPath(file);
    groups.set(path, [...(groups.get(path) ?? []), file]);
  }
  return groups;
}

export function pairCompanions(files: SourceFile[]) {
  const [sidecars, mediaFiles] = partition(files, ({name}) =>
    ['xmp', 'json'].includes(getFileKind(name)),
  );
  const sidecarsByPath = groupByPath(sidecars);
  const mediaByPath = groupByPath(mediaFiles);
  const stillStems = new Set(
    mediaFiles
      .filter(({name}) => getFileKind(name) === 'still')
      .map(file => removeExtension(toPath(file))),
  );

  const entries = mediaFiles.map((source): ImportEntry => {
    const path = toPath(source);
    const groups = SIDECAR_NAMES.map(listNames =>
      listNames(foldName(source.name))
        .map(name => sidecarsByPath.get(toPath(source, name)))
        .find(Boolean),
    ).filter(group => group !== undefined);
    return {
      source,
      sidecars: groups.flat(),
      isAmbiguous: groups.some(
        group => group.length > 1 || mediaByPath.get(path)?.length !== 1,
      ),
      hasStill: stillStems.has(path) || stillStems.has(removeExtension(path)),
    };
  });
  const pairedSidecars = new Set(entries.flatMap(entry => entry.sidecars));
  const unpairedSidecars = sidecars.filter(
    file =>
      !pairedSidecars.has(file) && !TAKEOUT_INDEX.test(file.name.normalize()),
  );
  return {entries, unpairedSidecars};
}
