const MIN_SWIPE_DISTANCE = 80;
// A short, fast flick counts for the distance that it would cover in this time.
const PROJECTION_SEC = 0.15;

/** 1 for a swipe to the next item, -1 to the previous one, and 0 for neither. */
export function getSwipeStep(pan: {
  translationX: number;
  velocityX: number;
}): number {
  'worklet';
  const distance = pan.translationX + pan.velocityX * PROJECTION_SEC;
  return Math.abs(distance) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(distance);
}
