import {FREE_SPACE_MARGIN_BYTES} from '@/constants/limits';
import FileStreams from '@/modules/file-streams';
import {DISK_FULL_CODE} from '@/utils/errors';

/**
 * Expo's libraries report a full disk in localized text or not at all, so a
 * `write` that fails while no space is left gets the code that our modules give.
 */
export async function withDiskFullCode<Result>(
  write: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    const freeBytes = await FileStreams.getFreeBytes();
    if (freeBytes >= FREE_SPACE_MARGIN_BYTES) throw cause;
    const message = `A write failed with ${freeBytes} bytes free`;
    throw Object.assign(new Error(message, {cause}), {code: DISK_FULL_CODE});
  }
}
