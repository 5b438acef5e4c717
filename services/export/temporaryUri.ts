import type {Archive} from '@/services/archive/archive';
import {createTemporaryUri} from '@/services/media/mediaFiles';

/** Gives `work` an unused URI, and removes whatever it leaves there. */
export async function runWithTemporaryUri<Result>(
  archive: Archive,
  work: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = createTemporaryUri(archive);
  try {
    return await work(uri);
  } finally {
    await archive.files.remove(uri);
  }
}
