/** What happened to each file of an import, and the reasons shown for it. */

import {UnreadablePdfError} from '@/services/capabilities/media';
import type {UndoEntry} from '@/services/editing/undo';
import {ZipFormatError} from '@/services/export/zip/zipDirectory';
import {MalformedFileError} from '@/services/metadata/containers/byteReader';
import {UnsupportedFormatError} from '@/services/metadata/formats';
import type {RegisterChange} from '@/services/records/registers';
import {isDiskFullError, logError, UserFacingError} from '@/utils/errors';

export const REASONS = {
  duplicate: 'Already in your archive',
  restored: 'Brought back from Recently deleted',
  updated: 'Already in your archive. Missing details were filled in',
  repaired:
    'Already in your archive. Its missing or damaged original was replaced',
  motionPart: 'The motion part of a Live Photo was left out',
  unpairedSidecar: 'A sidecar without its photo. Choose both together',
  malformedSidecar:
    'Its .xmp sidecar is not readable XMP in UTF-8. Save it again, or import the photo without it',
  malformedJsonSidecar:
    'Its .json sidecar is not readable JSON in UTF-8. Download it again, or import the photo without it',
  sidecarTooLarge:
    'Its sidecar is larger than 8 MB. Import the photo without it',
  ambiguousSidecar:
    'Files from several folders have the same name, so its sidecar is not known. Import one folder at a time',
  empty: 'The file is empty',
  unsupported: 'Not a JPEG, HEIC, PNG, WebP, AVIF, GIF, TIFF, MOV or MP4',
  malformed: 'The file is damaged or incomplete',
  tooManyPixels: 'Larger than 200 megapixels',
  tooManyBytes: 'Larger than 4 GB',
  tooManyFiles:
    'It holds more than 100,000 files. Import it one folder at a time',
  zipTooLarge: 'It unpacks to more than 64 GB. Unzip it, then choose Folder',
  lockedZip:
    'This ZIP has a password or a compression that Spolia cannot read. Unzip it, then choose Folder',
  nestedZip: 'A ZIP inside a folder or another ZIP. Choose it under Files',
  nestedBackup: 'A Spolia backup. Choose it in Restore my archive',
  malformedManifest:
    'It is damaged or from a newer Spolia, so the pictures came without their project',
  lockedPdf: 'This PDF is locked with a password. Import an unlocked copy',
  damagedPdf: 'This PDF is damaged or incomplete',
  noPages: 'No pages were chosen',
  missing: 'It is no longer in its folder',
  noSpace: 'Not enough space',
  unavailable:
    'Your photo library could not provide it. If it is in the cloud, connect and try again',
  unexpected: 'It could not be read or saved. Please try again',
};

export type ImportOutcome = {
  name: string;
  status: 'added' | 'restored' | 'updated' | 'repaired' | 'skipped' | 'failed';
  reason?: string;
  /** Set if the archive now has the file. */
  itemId?: string;
  directoryPath?: string;
  /** What was filled in on an item that the archive had. */
  edits?: UndoEntry[];
};

export type ImportedProject = {
  id: string;
  name: string;
  itemCount: number;
  boardCount: number;
  /** False if it joined a project of the same name. */
  isNew: boolean;
  /** What the import changed in the project's own record. */
  changes: RegisterChange[];
  itemEdits: UndoEntry[];
  newBoardIds: string[];
};

export type ImportSummary = {
  outcomes: ImportOutcome[];
  /** Set when the import ended with `remainingCount` files not tried. */
  stopReason: 'cancelled' | 'noSpace' | 'interrupted' | null;
  remainingCount: number;
  /** The files came through a picker that removes their GPS. */
  hasLostLocations?: boolean;
  /** The projects that were sent from another archive. */
  projects?: ImportedProject[];
};

export function describeFailure(error: unknown): string {
  if (isDiskFullError(error)) return REASONS.noSpace;
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof UnsupportedFormatError) return REASONS.unsupported;
  if (error instanceof MalformedFileError) return REASONS.malformed;
  if (error instanceof ZipFormatError) return REASONS.malformed;
  if (error instanceof UnreadablePdfError) return REASONS[`${error.reason}Pdf`];
  logError('Importing a file failed', error);
  return REASONS.unexpected;
}

/** The items that the import added or brought back. */
export function listImportedItemIds({outcomes}: ImportSummary): string[] {
  return outcomes
    .filter(({status}) => status === 'added' || status === 'restored')
    .flatMap(outcome => outcome.itemId ?? []);
}
