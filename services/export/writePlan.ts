import type {
  BytePlan,
  FileStreams,
  PlanPart,
} from '@/services/capabilities/exports';
import {getTotalLength} from '@/services/metadata/write/encoding';
import {throwIfCancelled} from '@/utils/cancellation';

// A native call cannot be interrupted, so this bounds the delay after Cancel.
const MAX_BATCH_BYTES = 32 * 1024 * 1024;

function* splitPart(part: PlanPart): Generator<PlanPart> {
  if (!('offset' in part)) {
    yield part;
    return;
  }
  for (let start = 0; start < part.length; start += MAX_BATCH_BYTES) {
    const length = Math.min(MAX_BATCH_BYTES, part.length - start);
    yield {offset: part.offset + start, length};
  }
}

function splitIntoBatches(parts: PlanPart[]): PlanPart[][] {
  let batch: PlanPart[] = [];
  let batchLength = 0;
  const batches = [batch];
  for (const part of parts.flatMap(wholePart => [...splitPart(wholePart)])) {
    if (batchLength >= MAX_BATCH_BYTES) {
      batch = [];
      batchLength = 0;
      batches.push(batch);
    }
    batch.push(part);
    batchLength += part.length;
  }
  return batches;
}

/** Writes `plan` into the file at `uri`, and returns the position after it. */
export async function writePlan(
  streams: FileStreams,
  uri: string,
  {sourceUri, parts}: BytePlan,
  {position = 0, signal}: {position?: number; signal?: AbortSignal} = {},
): Promise<number> {
  let end = position;
  for (const batch of splitIntoBatches(parts)) {
    throwIfCancelled(signal);
    await streams.writePlan(uri, end, {sourceUri, parts: batch});
    end += getTotalLength(batch);
  }
  return end;
}

export function planBytes(bytes: Uint8Array): BytePlan {
  return {sourceUri: null, parts: [bytes]};
}

export function planCopy(sourceUri: string, length: number): BytePlan {
  return {sourceUri, parts: [{offset: 0, length}]};
}
