import {FREE_SPACE_MARGIN_BYTES} from '@/constants/limits';
import type {FileStore} from '@/services/capabilities/storage';
import {NotEnoughSpaceError} from '@/utils/errors';

export async function assertFreeSpace(
  files: FileStore,
  requiredBytes = 0,
): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
    throw new NotEnoughSpaceError();
  }
}
