import {isShareLink} from '@/utils/shareLink';

type SystemLink = {path: string; initial: boolean};

/**
 * The share extension's link names no route: its sheet opens over the current
 * screen. Every other link passes through unchanged.
 */
export function redirectSystemPath({path, initial}: SystemLink): string | null {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
}
