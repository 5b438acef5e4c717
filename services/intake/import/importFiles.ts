/** Imports any number of files in level memory. */

import type {ImportSource} from '@/services/capabilities/imports';
import type {JobOptions} from '@/utils/cancellation';

import {
  commitBatch,
  prepareEntry,
  type BatchEntry,
  type ImportOrigin,
  type ImportServices,
} from './importBatch';
import {hasSpaceForImport} from './importSpace';
import {REASONS, type ImportOutcome, type ImportSummary} from './outcomes';
import {pairSidecars} from './sidecars';
import {createStagingArea} from './stagingArea';
import {runWithTemporaryFiles} from './temporaryFiles';

type ImportOptions = JobOptions & {origin: ImportOrigin};

// A commit costs more than reading a photo. These limits keep the grid live.
const MAX_BATCH_SIZE = 50;
const MAX_BATCH_DURATION_MS = 1000;

/** One large video may not fit. This many in a row mean that the disk is full. */
const MAX_CONSECUTIVE_SPACE_FAILURES = 3;

function isSpaceFailure(entry: BatchEntry): boolean {
  return 'reason' in entry && entry.reason === REASONS.noSpace;
}

function isDiskFull(outcomes: ImportOutcome[]): boolean {
  const latestOutcomes = outcomes.slice(-MAX_CONSECUTIVE_SPACE_FAILURES);
  const failureCount = latestOutcomes.filter(isSpaceFailure).length;
  return failureCount === MAX_CONSECUTIVE_SPACE_FAILURES;
}

async function importSources(
  services: ImportServices,
  sources: ImportSource[],
  {origin, signal, onProgress}: ImportOptions,
): Promise<ImportSummary> {
  const {archive} = services;
  const entries = pairSidecars(sources);
  const total = entries.length;
  const outcomes: ImportOutcome[] = [];
  const createSummary = (stopReason: ImportSummary['stopReason']) => ({
    outcomes,
    stopReason,
    remainingCount: total - outcomes.length,
  });

  async function importNextBatch(temporaryUris: Set<string>) {
    const staging = createStagingArea(archive, temporaryUris);
    const start = outcomes.length;
    const deadlineMs = archive.getTime() + MAX_BATCH_DURATION_MS;
    const batch: BatchEntry[] = [];
    for (const entry of entries.slice(start, start + MAX_BATCH_SIZE)) {
      const result = await prepareEntry(services, entry, origin, staging);
      batch.push(result);
      onProgress?.({completed: start + batch.length, total});
      const isPastDeadline = archive.getTime() >= deadlineMs;
      if (isPastDeadline || signal?.aborted || isSpaceFailure(result)) break;
    }
    outcomes.push(...(await commitBatch(archive, batch, staging)));
  }

  onProgress?.({completed: 0, total});
  const hasSpace = await hasSpaceForImport(archive, sources);
  while (outcomes.length < total) {
    if (signal?.aborted) return createSummary('cancelled');
    if (!hasSpace || isDiskFull(outcomes)) return createSummary('noSpace');
    await runWithTemporaryFiles(archive.files, importNextBatch);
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
    return importSources(services, sources, options);
  });
}
