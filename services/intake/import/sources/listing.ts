import type {ImportOutcome} from '../outcomes';
import type {SourceFile} from './sourceFile';

export const MAX_LISTED_FILE_COUNT = 100_000;

/** Google Takeout wraps its albums in two directories. */
const TAKEOUT_PREFIX = /^(?:.*\/)?Takeout\/Google[^/]+\//;

/** What a directory or a ZIP holds, and what in it is refused unread. */
export type Listing = {files: SourceFile[]; refusals: ImportOutcome[]};

export function toDirectoryPath(segments: string[]): string {
  return segments.join('/').normalize().replace(TAKEOUT_PREFIX, '');
}
