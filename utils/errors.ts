import get from 'lodash/get';

/** An error whose message is written for users and is shown unchanged. */
export class UserFacingError extends Error {}

export const DISK_FULL_CODE = 'ERR_DISK_FULL';

// Neither the errno's name nor SQLite's text for SQLITE_FULL is ever localized.
const DISK_FULL_PATTERN = /\bENOSPC\b|database or disk is full/;

export const NOT_ENOUGH_SPACE_ADVICE =
  'Free up some space on this device, then try again.';

export class NotEnoughSpaceError extends UserFacingError {
  readonly code = DISK_FULL_CODE;

  constructor() {
    super('Not enough space');
  }
}

/** True if a native module or Node rejected with `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return get(error, 'code') === code;
}

export function isDiskFullError(error: unknown): boolean {
  if (hasErrorCode(error, DISK_FULL_CODE)) return true;
  return (
    error instanceof Error &&
    (DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause))
  );
}

/** The sentence to show users for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error)) return new NotEnoughSpaceError().message;
  return 'Something went wrong on this device. Please try again.';
}

/** Writes to the device's own log. Nothing is sent anywhere. */
export function logError(context: string, error: unknown): void {
  console.warn(`${context}:`, error);
}
