/** Imports files one at a time, so memory stays level for any number of them. */

import pLimit from 'p-limit';

import type {ImportSource} from '@/services/capabilities/imports';
import type {Services} from '@/services/services';
import type {JobOptions} from '@/utils/cancellation';

import {resolveDuplicate} from './duplicates';
import {hasSpaceForImport} from './importSpace';
import {inspectFile} from './inspectFile';
import {toItemFields} from './itemFields';
import {
  describeFailure,
  REASONS,
  type ImportOutcome,
  type ImportSummary,
} from './outcomes';
import {isSidecar, pairSidecars, type ImportEntry} from './sidecars';
import {storeFile} from './storeFile';
import {runWithTemporaryFiles} from './temporaryFiles';

export type ImportServices = Services<'images' | 'videos' | 'photoLibrary'>;

type ImportOptions = JobOptions & {origin: 'import' | 'share'};

/** One large video may not fit. This many in a row mean that the disk is full. */
const MAX_CONSECUTIVE_SPACE_FAILURES = 3;

/** A share can arrive during an import, and both may hold the same content. */
const enqueueStore = pLimit(1);

function importEntry(
  services: ImportServices,
  entry: ImportEntry,
  origin: ImportOptions['origin'],
): Promise<Omit<ImportOutcome, 'name'>> {
  const {archive} = services;
  return runWithTemporaryFiles(archive.files, async temporaryUris => {
    const file = await inspectFile(services, entry, temporaryUris);
    const fields = {
      ...toItemFields(file.metadata, origin),
      importedName: file.name,
    };
    return enqueueStore(async () => {
      const outcome = await resolveDuplicate(archive, file.contentHash, fields);
      if (outcome) return outcome;
      const newFields = {...fields, source: origin};
      const item = await storeFile(services, file, newFields, temporaryUris);
      return {status: 'added', itemId: item.id} as const;
    });
  });
}

/** Never rejects, so one bad file does not stop the rest. */
async function tryImportEntry(
  services: ImportServices,
  entry: ImportEntry,
  origin: ImportOptions['origin'],
): Promise<ImportOutcome> {
  const {name} = entry.source;
  if (isSidecar(entry.source)) {
    return {name, status: 'skipped', reason: REASONS.unpairedSidecar};
  }
  try {
    return {name, ...(await importEntry(services, entry, origin))};
  } catch (error) {
    return {name, status: 'failed', reason: describeFailure(error)};
  }
}

function isDiskFull(outcomes: ImportOutcome[]): boolean {
  const spaceFailures = outcomes
    .slice(-MAX_CONSECUTIVE_SPACE_FAILURES)
    .filter(outcome => outcome.reason === REASONS.noSpace);
  return spaceFailures.length === MAX_CONSECUTIVE_SPACE_FAILURES;
}

async function importEntries(
  services: ImportServices,
  sources: ImportSource[],
  {origin, signal, onProgress}: ImportOptions,
): Promise<ImportSummary> {
  const entries = pairSidecars(sources);
  const outcomes: ImportOutcome[] = [];
  const reportProgress = () =>
    onProgress?.({completed: outcomes.length, total: entries.length});
  const createSummary = (stopReason: ImportSummary['stopReason']) => ({
    outcomes,
    stopReason,
    remainingCount: entries.length - outcomes.length,
  });

  reportProgress();
  const hasSpace = await hasSpaceForImport(services.archive, sources);
  for (const entry of entries) {
    if (signal?.aborted) return createSummary('cancelled');
    if (!hasSpace || isDiskFull(outcomes)) return createSummary('noSpace');
    outcomes.push(await tryImportEntry(services, entry, origin));
    reportProgress();
  }
  return createSummary(null);
}

/** Removes every temporary source, whether or not it was imported. */
export function importFiles(
  services: ImportServices,
  sources: ImportSource[],
  options: ImportOptions,
): Promise<ImportSummary> {
  return runWithTemporaryFiles(services.archive.files, temporaryUris => {
    for (const source of sources) {
      if ('uri' in source && source.isTemporary) temporaryUris.add(source.uri);
    }
    return importEntries(services, sources, options);
  });
}
