/** What happened to each file of an import, and the reasons shown for it. */

import {MalformedFileError} from '@/services/metadata/containers/byteReader';
import {UnsupportedFormatError} from '@/services/metadata/formats';
import {isDiskFullError, logError, UserFacingError} from '@/utils/errors';

export const REASONS = {
  duplicate: 'Already in your archive',
  restored: 'Brought back from Recently deleted',
  unpairedSidecar: 'A sidecar without its photo. Choose both together',
  malformedSidecar:
    'Its .xmp sidecar is not readable XMP in UTF-8. Save it again, or import the photo without it',
  ambiguousSidecar:
    'Files from several folders have the same name, so its sidecar is not known. Import one folder at a time',
  empty: 'The file is empty',
  unsupported: 'Not a JPEG, HEIC, PNG, WebP, AVIF, GIF, TIFF, MOV or MP4',
  malformed: 'The file is damaged or incomplete',
  tooManyPixels: 'Larger than 200 megapixels',
  tooManyBytes: 'Larger than 4 GB',
  noSpace: 'Not enough space',
  unavailable:
    'Your photo library could not provide it. If it is in the cloud, connect and try again',
  unexpected: 'It could not be read or saved. Please try again',
};

export type ImportOutcome = {
  name: string;
  status: 'added' | 'restored' | 'skipped' | 'failed';
  reason?: string;
  /** Set for an added or restored item. */
  itemId?: string;
};

export type ImportSummary = {
  outcomes: ImportOutcome[];
  /** Set when the import ended with `remainingCount` files not tried. */
  stopReason: 'cancelled' | 'noSpace' | null;
  remainingCount: number;
};

export function describeFailure(error: unknown): string {
  if (isDiskFullError(error)) return REASONS.noSpace;
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof UnsupportedFormatError) return REASONS.unsupported;
  if (error instanceof MalformedFileError) return REASONS.malformed;
  logError('Importing a file failed', error);
  return REASONS.unexpected;
}

export function listImportedItemIds({outcomes}: ImportSummary): string[] {
  return outcomes.flatMap(outcome => outcome.itemId ?? []);
}
