import type {FileStore} from '@/services/capabilities/storage';
import {logError} from '@/utils/errors';

/**
 * Removes the URIs that are in the set when `work` settles. A failed removal
 * is only logged, so that it never hides the result of `work`.
 */
export async function runWithTemporaryFiles<Result>(
  files: FileStore,
  work: (temporaryUris: Set<string>) => Promise<Result>,
): Promise<Result> {
  const temporaryUris = new Set<string>();
  try {
    return await work(temporaryUris);
  } finally {
    for (const uri of temporaryUris) {
      await files
        .remove(uri)
        .catch((error: unknown) => logError(`Removing ${uri} failed`, error));
    }
  }
}
