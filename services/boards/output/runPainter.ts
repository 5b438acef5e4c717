import type {Archive} from '@/services/archive/archive';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {CancelledError, throwIfCancelled} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';

export const PAINT_TIMEOUT_MS = 120_000;

/**
 * Runs a native painter, which cannot be interrupted and may never answer. Its
 * file goes to the temporary directory, so a late one is still swept.
 */
export function runPainter(
  archive: Archive,
  paintFile: () => Promise<string>,
  signal?: AbortSignal,
): Promise<string> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<string>((resolve, reject) => {
    throwIfCancelled(signal);
    signal?.addEventListener('abort', () => reject(new CancelledError()));
    timer = setTimeout(() => {
      reject(
        new UserFacingError(
          'It took too long. Try again, or use fewer photos.',
        ),
      );
    }, PAINT_TIMEOUT_MS);

    const uri = createTemporaryUri(archive);
    paintFile()
      .then(paintedUri => archive.files.move(paintedUri, uri))
      .then(() => resolve(uri), reject);
  }).finally(() => clearTimeout(timer));
}
