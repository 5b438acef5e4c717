/** The lettering of the outline map: place names under pins, and a scale. */

import {formatNumber} from '@/utils/format';

import {getBoundsCenter} from './geoBounds';
import {PIN_SIZE, type MapPin} from './mapPins';
import type {Place} from './placeCounts';
import {isInViewport, projectPoint, type Viewport} from './viewport';

export const LABEL_WIDTH = 84;

const LABEL_HEIGHT = 12;
const MIN_PLACE_SHARE = 0.75;
const EQUATOR_METRES = 40_075_017;
const MAX_SCALE_WIDTH = 80;

export type LabelledPin = MapPin & {label?: string};

/** False if another pin, or the label of one alongside, would be in the way. */
function hasRoomBelow(pin: MapPin, pins: MapPin[]): boolean {
  return !pins.some(
    other =>
      other !== pin &&
      Math.abs(other.x - pin.x) < LABEL_WIDTH &&
      other.y > pin.y - LABEL_HEIGHT &&
      other.y < pin.y + PIN_SIZE.height + LABEL_HEIGHT,
  );
}

/** Labels each pin that stands on one place and is mostly that place. */
export function labelPins(
  pins: MapPin[],
  places: Place[],
  viewport: Viewport,
): LabelledPin[] {
  const placePoints = places
    .flatMap(({bounds, ...place}) =>
      bounds
        ? {...place, ...projectPoint(viewport, getBoundsCenter(bounds))}
        : [],
    )
    .filter(point => isInViewport(viewport, point));
  return pins.map(pin => {
    const place = placePoints.find(
      ({x, y, itemCount}) =>
        itemCount > pin.itemCount * MIN_PLACE_SHARE &&
        Math.hypot(x - pin.x, y - pin.y) < PIN_SIZE.height / 2,
    );
    return hasRoomBelow(pin, pins)
      ? {...pin, label: place?.name.split(',')[0]}
      : pin;
  });
}

/** "40 m", "1,200 km" */
export function formatDistance(metres: number): string {
  return metres < 1000
    ? `${Math.round(metres)} m`
    : `${formatNumber(Math.round(metres / 1000))} km`;
}

/** A round distance at the viewport's centre, and its width in points. */
export function computeScaleBar({centerY, worldSize}: Viewport) {
  const mercatorStretch = Math.cosh((0.5 - centerY) * 2 * Math.PI);
  const metresPerPoint = EQUATOR_METRES / worldSize / mercatorStretch;
  const maxMetres = MAX_SCALE_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres =
    magnitude * ([5, 2].find(step => step * magnitude <= maxMetres) ?? 1);
  return {
    width: metres / metresPerPoint,
    label: formatDistance(metres),
  };
}
