import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import {useState} from 'react';

import type {Size} from '@/services/capabilities/media';
import type {GeoPoint} from '@/services/capabilities/places';
import {mergeBounds, WORLD_BOUNDS} from '@/services/places/geoBounds';
import type {MapOverview} from '@/services/places/mapCells';
import {
  centerViewport,
  fitViewport,
  zoomViewport,
  type ScreenPoint,
  type Viewport,
} from '@/services/places/viewport';
import type {GeoBounds} from '@/services/search/itemQuery';

/**
 * `viewport` is what the map shows. `target` is where a button or new results
 * last sent it, with an id that changes each time.
 */
export function useMapViewport(
  {query, cells}: MapOverview,
  size: Size,
  initialCenter?: GeoPoint | null,
) {
  const allBounds =
    cells.length > 0
      ? cells.map(cell => cell.bounds).reduce(mergeBounds)
      : WORLD_BOUNDS;
  const fullView = fitViewport(allBounds, size);
  const [viewport, setViewport] = useState(
    initialCenter ? centerViewport(fullView, initialCenter) : fullView,
  );
  const [target, setTarget] = useState({id: 0, viewport, query, fullView});

  function moveTo(nextViewport: Viewport) {
    setViewport(nextViewport);
    setTarget({id: target.id + 1, viewport: nextViewport, query, fullView});
  }

  // New items refit the map only while the user has not moved it.
  const isFitStale =
    isEqual(viewport, target.fullView) && !isEqual(viewport, fullView);
  if (isFitStale || !isEqual(query, target.query)) moveTo(fullView);
  else if (!isMatch(viewport, size)) moveTo({...viewport, ...size});

  return {
    viewport,
    target,
    setViewport,
    zoomBy: (factor: number, focus?: ScreenPoint) =>
      moveTo(zoomViewport(viewport, factor, focus)),
    showBounds: (bounds: GeoBounds) => moveTo(fitViewport(bounds, size)),
    centerOn: (point: GeoPoint) => moveTo(centerViewport(viewport, point)),
    showAll: () => moveTo(fullView),
  };
}
