/** Imports any number of files in level memory. */

import type {Services} from '@/services/services';
import {CancelledError, type JobOptions} from '@/utils/cancellation';

import type {ImportEntry} from './companions';
import {
  commitBatch,
  prepareEntry,
  type BatchEntry,
  type ImportOrigin,
} from './importBatch';
import {hasSpaceForImport} from './importSpace';
import {
  describeFailure,
  REASONS,
  type ImportOutcome,
  type ImportSummary,
} from './outcomes';
import {createStagingArea} from './stagingArea';
import {runWithTemporaryFiles} from './temporaryFiles';

export type EntryOptions = JobOptions & {origin: ImportOrigin};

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

/** One bad file does not stop the rest. Null for a file that Cancel interrupted. */
function toFailure(
  {source}: ImportEntry,
  error: unknown,
): ImportOutcome | null {
  if (error instanceof CancelledError) return null;
  return {name: source.name, status: 'failed', reason: describeFailure(error)};
}

export async function importEntries(
  services: Services<'images' | 'videos'>,
  entries: ImportEntry[],
  {origin, signal, onProgress}: EntryOptions,
): Promise<ImportSummary> {
  const {archive} = services;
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
      const result = await prepareEntry(services, entry, origin, staging).catch(
        (error: unknown) => toFailure(entry, error),
      );
      if (!result) break;
      batch.push(result);
      onProgress?.({completed: start + batch.length, total});
      const isPastDeadline = archive.getTime() >= deadlineMs;
      if (isPastDeadline || signal?.aborted || isSpaceFailure(result)) break;
    }
    outcomes.push(...(await commitBatch(archive, batch, staging)));
  }

  onProgress?.({completed: 0, total});
  const hasSpace = await hasSpaceForImport(
    archive,
    entries.map(entry => entry.source),
  );
  while (outcomes.length < total) {
    if (signal?.aborted) return createSummary('cancelled');
    if (!hasSpace || isDiskFull(outcomes)) return createSummary('noSpace');
    await runWithTemporaryFiles(archive.files, importNextBatch);
  }
  return createSummary(null);
}
