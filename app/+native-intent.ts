import {normalizeCaptureLink} from '@/utils/captureLink';
import {isShareLink} from '@/utils/shareLink';

type SystemLink = {path: string; initial: boolean};

export function redirectSystemPath({path, initial}: SystemLink): string | null {
  // A share names no route: its sheet opens over the current screen.
  if (isShareLink(path)) return initial ? '/' : null;
  // The router misreads only percent-encoded project names.
  return path.includes('%') ? normalizeCaptureLink(path) : path;
}
