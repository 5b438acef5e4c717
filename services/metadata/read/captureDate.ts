/** Decides which of a file's dates is the time of capture. */

import {MS_PER_MINUTE, toLocalTimestamp} from '@/utils/dates';

const MAX_OFFSET_MINUTES = 14 * 60;
const OFFSET_STEP_MINUTES = 15;
const WALL_CLOCK_LENGTH = 19;

/** The most trusted first. `created` is when a scan or a movie file was made. */
const DATE_PRECEDENCE = [
  'sidecar',
  'camera',
  'xmp',
  'iptc',
  'created',
  'png',
  'modified',
] as const;

export type DateSource = (typeof DATE_PRECEDENCE)[number];
type Dates = Partial<Record<DateSource, string>>;

export type CaptureDate = {capturedAt?: string; dateSource?: DateSource};

export function chooseCaptureDate(dates: Dates): CaptureDate {
  // A sidecar often repeats the camera's time without its UTC offset.
  const repeatsCamera =
    dates.sidecar && dates.camera?.startsWith(dates.sidecar);
  const dateSource = repeatsCamera
    ? 'camera'
    : DATE_PRECEDENCE.find(source => dates[source]);
  return {capturedAt: dateSource && dates[dateSource], dateSource};
}

function getOffsetMinutes(timestamp: string, epochMs: number): number {
  const wallClockMs = Date.parse(`${timestamp.slice(0, WALL_CLOCK_LENGTH)}Z`);
  return (wallClockMs - epochMs) / MS_PER_MINUTE;
}

/**
 * `epochMs` in the time zone that `cameraTime` states or, if it is the same
 * instant, implies. Otherwise in this device's.
 */
export function toCameraTimeZone(epochMs: number, cameraTime = ''): string {
  const hasOffset = cameraTime.length > WALL_CLOCK_LENGTH;
  const offsetMinutes = getOffsetMinutes(
    cameraTime,
    hasOffset ? Date.parse(cameraTime) : epochMs,
  );
  const isTimeZone =
    Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES &&
    offsetMinutes % OFFSET_STEP_MINUTES === 0;
  return toLocalTimestamp(epochMs, isTimeZone ? offsetMinutes : undefined);
}
