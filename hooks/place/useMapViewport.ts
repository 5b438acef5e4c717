import isEqual from 'lodash/isEqual';
import {useState} from 'react';

import type {GeoBounds} from '@/services/archive/itemQuery';
import type {Size} from '@/services/capabilities/media';
import {mergeBounds} from '@/services/places/geoBounds';
import type {MapOverview} from '@/services/places/mapCells';
import {
  fitViewport,
  zoomViewport,
  type ScreenPoint,
  type Viewport,
} from '@/services/places/viewport';

/**
 * `viewport` is what the map shows. `target` is where a button or a new search
 * last sent it, with an id that changes each time. `overview` must have a cell.
 */
export function useMapViewport({query, cells}: MapOverview, size: Size) {
  const fitAllCells = () =>
    fitViewport(cells.map(cell => cell.bounds).reduce(mergeBounds), size);
  const [viewport, setViewport] = useState(fitAllCells);
  const [target, setTarget] = useState({id: 0, viewport, query, size});

  function moveTo(nextViewport: Viewport) {
    setViewport(nextViewport);
    setTarget({id: target.id + 1, viewport: nextViewport, query, size});
  }

  if (!isEqual(query, target.query)) moveTo(fitAllCells());
  else if (!isEqual(size, target.size)) moveTo({...viewport, ...size});

  return {
    viewport,
    target,
    setViewport,
    zoomBy: (factor: number, focus?: ScreenPoint) =>
      moveTo(zoomViewport(viewport, factor, focus)),
    showBounds: (bounds: GeoBounds) => moveTo(fitViewport(bounds, size)),
    showAll: () => moveTo(fitAllCells()),
  };
}
