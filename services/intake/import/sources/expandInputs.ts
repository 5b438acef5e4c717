/** Turns what the user chose into single files: it opens directories, ZIPs and PDFs. */

import type {ExternalDirectory} from '@/services/capabilities/exports';
import type {ImportSource, IncomingFile} from '@/services/capabilities/imports';
import {
  BOARDS_DIRECTORY,
  MANIFEST_FILE_NAME,
} from '@/services/export/projectManifest';
import {decodeSignature} from '@/services/metadata/containers/bytes';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {throwIfCancelled} from '@/utils/cancellation';

import {describeFailure, REASONS} from '../outcomes';
import type {StagingArea} from '../stagingArea';
import {listDirectoryFiles} from './directoryListing';
import {getFileKind, type FileKind} from './fileKinds';
import type {Listing} from './listing';
import {listPdfPages, type PageChooser} from './pdfPages';
import {
  fromIncomingFile,
  fromLibraryAsset,
  type SourceFile,
} from './sourceFile';
import {listZipFiles} from './zipListing';

const KIND_BY_SIGNATURE: Partial<Record<string, FileKind>> = {
  'PK\x03\x04': 'zip',
  '%PDF': 'pdf',
};

/** In a directory or ZIP these are not even copied: a model can take gigabytes. */
const NESTED_REFUSALS: Partial<Record<FileKind, string>> = {
  zip: REASONS.nestedZip,
  other: REASONS.unsupported,
};

export type ImportInput = ImportSource | {directory: ExternalDirectory};

export type InputOptions = {
  signal?: AbortSignal;
  /** The album that library assets were chosen in. */
  albumTitle?: string;
  /** These override what picked or shared files say. */
  fields?: Partial<Item>;
  choosePages?: PageChooser;
  /** Receives a backup, and takes over a `zipUri`. */
  onBackup?: (source: {zipUri: string} | {directoryUri: string}) => void;
};

type Expansion = Listing & {
  services: Services<'photoLibrary' | 'externalFiles' | 'streams' | 'pdfs'>;
  staging: StagingArea;
  options: InputOptions;
  pdfs: SourceFile[];
};

function addListing(expansion: Expansion, {files, refusals}: Listing) {
  expansion.refusals.push(...refusals);
  // A sent project's Boards come from its manifest, not from their PDFs.
  const boardPaths = files
    .filter(({name}) => name === MANIFEST_FILE_NAME)
    .map(({directoryPath}) => `${directoryPath}/${BOARDS_DIRECTORY}`);
  for (const file of files) {
    const kind = getFileKind(file.name);
    if (kind === 'pdf' && boardPaths.includes(file.directoryPath ?? ''))
      continue;
    const reason = NESTED_REFUSALS[kind];
    if (reason)
      expansion.refusals.push({name: file.name, status: 'skipped', reason});
    else expansion[kind === 'pdf' ? 'pdfs' : 'files'].push(file);
  }
}

async function addIncomingFile(
  expansion: Expansion,
  incomingFile: IncomingFile,
) {
  const {services, staging, options} = expansion;
  let file = incomingFile;
  let kind = getFileKind(file.name);
  if (kind === 'system') return;
  if (kind === 'unknown' || kind === 'zip') {
    file = await fromIncomingFile(file).open(staging);
    const bytes = await services.archive.files.readBytes(file.uri, {
      offset: 0,
      length: 4,
    });
    kind = KIND_BY_SIGNATURE[decodeSignature(bytes, 0, 4)] ?? kind;
  }
  if (kind !== 'zip') {
    const source = {...fromIncomingFile(file), fields: options.fields};
    expansion[kind === 'pdf' ? 'pdfs' : 'files'].push(source);
    return;
  }
  const listing = await listZipFiles(services, file, options.signal);
  if (listing) return addListing(expansion, listing);
  const zipUri = await staging.stageFile(file);
  staging.temporaryUris.delete(zipUri);
  options.onBackup?.({zipUri});
}

async function addInput(expansion: Expansion, input: ImportInput) {
  const {photoLibrary, externalFiles} = expansion.services.device;
  const {albumTitle, signal, onBackup} = expansion.options;
  if ('uri' in input) {
    await addIncomingFile(expansion, input);
  } else if ('assetId' in input) {
    expansion.files.push({
      ...fromLibraryAsset(photoLibrary, input),
      directoryPath: albumTitle,
    });
  } else {
    const listing = await listDirectoryFiles(
      externalFiles,
      input.directory,
      signal,
    );
    if (listing) addListing(expansion, listing);
    else onBackup?.({directoryUri: input.directory.uri});
  }
}

/** `staging` holds ZIPs and PDFs, and must last as long as the result. */
export async function expandInputs(
  services: Expansion['services'],
  inputs: ImportInput[],
  staging: StagingArea,
  options: InputOptions,
): Promise<Listing> {
  const expansion: Expansion = {
    services,
    staging,
    options,
    files: [],
    refusals: [],
    pdfs: [],
  };
  for (const input of inputs) {
    const {name} = 'directory' in input ? input.directory : input;
    await addInput(expansion, input).catch((error: unknown) => {
      throwIfCancelled(options.signal);
      expansion.refusals.push({
        name,
        status: 'failed',
        reason: describeFailure(error),
      });
    });
  }
  const pages = await listPdfPages(
    services.device.pdfs,
    expansion.pdfs,
    staging,
    options.choosePages,
  );
  return {
    files: expansion.files.concat(pages.files),
    refusals: expansion.refusals.concat(pages.refusals),
  };
}
