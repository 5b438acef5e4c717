import minBy from 'lodash/minBy';

import type {MapCell} from '@/services/capabilities/places';
import {formatCount} from '@/utils/format';

import {sortByItemCount} from './mapCells';
import {
  isInViewport,
  projectPoint,
  type ScreenPoint,
  type Viewport,
} from './viewport';

/** A pin's touch target, in points. It is wide enough for a five-digit count. */
export const PIN_SIZE = {width: 60, height: 44};

export type MapPin = ScreenPoint & {cells: MapCell[]; itemCount: number};

/**
 * Each pin stands on its fullest cell and absorbs the cells that would overlap
 * it. An average position would put a pin for Oslo and London in the sea.
 */
export function clusterCells(cells: MapCell[], viewport: Viewport): MapPin[] {
  const pins: MapPin[] = [];
  for (const cell of sortByItemCount(cells)) {
    const point = projectPoint(viewport, cell.position);
    if (!isInViewport(viewport, point)) continue;
    const nearbyPin = pins.find(
      ({x, y}) =>
        Math.abs(x - point.x) < PIN_SIZE.width &&
        Math.abs(y - point.y) < PIN_SIZE.height,
    );
    if (nearbyPin) {
      nearbyPin.cells.push(cell);
      nearbyPin.itemCount += cell.itemCount;
    } else {
      pins.push({...point, cells: [cell], itemCount: cell.itemCount});
    }
  }
  return pins;
}

/** Where a button zooms in: on the most central cell, so that it stays in view. */
export function findZoomFocus(
  cells: MapCell[],
  viewport: Viewport,
): ScreenPoint | undefined {
  const visiblePoints = cells
    .map(cell => projectPoint(viewport, cell.position))
    .filter(point => isInViewport(viewport, point));
  return minBy(visiblePoints, ({x, y}) =>
    Math.hypot(x - viewport.width / 2, y - viewport.height / 2),
  );
}

/** The accessible name of a pin. */
export function formatPinName(itemCount: number): string {
  return `Pin, ${formatCount(itemCount, 'reference')}`;
}
