import type {Item} from '@/services/records/records';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** An item's size may be 0 × 0 until it has been developed. */
export function getAspectRatio({width, height}: Item): number {
  return width > 0 && height > 0 ? width / height : DEFAULT_ASPECT_RATIO;
}
