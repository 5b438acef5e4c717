import {useImperativeHandle, useMemo, type Ref} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import {useMapCells} from '@/hooks/places/useMapCells';
import {useMapViewport} from '@/hooks/places/useMapViewport';
import {useOpenPin} from '@/hooks/places/useOpenPin';
import {useAppColorScheme} from '@/hooks/usePalette';
import {useServices} from '@/hooks/useServices';
import type {Size} from '@/services/capabilities/media';
import type {GeoPoint, MapCell} from '@/services/capabilities/places';
import type {MapOverview} from '@/services/places/mapCells';
import {findZoomFocus} from '@/services/places/mapPins';
import type {Place} from '@/services/places/placeCounts';
import {
  createViewport,
  getViewportBounds,
  getViewportCenter,
} from '@/services/places/viewport';
import type {GeoBounds} from '@/services/search/itemQuery';

import OutlineMap from './OutlineMap';
import PinBadge from './PinBadge';

const ZOOM_STEP = 2;

export type PlaceMapHandle = {
  showBounds: (bounds: GeoBounds) => void;
  getCenter: () => GeoPoint;
};

type Props = {
  ref: Ref<PlaceMapHandle>;
  size: Size;
  overview: MapOverview;
  places: Place[];
  /** The centre is what matters: a pin moves there, and zooming keeps it. */
  isPicker?: boolean;
  initialCenter?: GeoPoint | null;
};

const renderPin = (itemCount: number) => <PinBadge itemCount={itemCount} />;

export default function PlaceMap({
  ref,
  size,
  overview,
  places,
  isPicker,
  initialCenter,
}: Props) {
  const {SystemMap} = useServices().device;
  const colorScheme = useAppColorScheme();
  const {viewport, target, setViewport, zoomBy, showBounds, centerOn, showAll} =
    useMapViewport(overview, size, initialCenter);
  const cells = useMapCells(overview, viewport);
  const openPin = useOpenPin(overview.query);
  const targetBounds = useMemo(
    () => getViewportBounds(target.viewport),
    [target],
  );
  useImperativeHandle(ref, () => ({
    showBounds,
    getCenter: () => getViewportCenter(viewport),
  }));

  const centerPin = ([cell]: MapCell[]) => cell && centerOn(cell.position);
  const pressPin = isPicker ? centerPin : openPin;

  return (
    <>
      {SystemMap ? (
        <SystemMap
          targetBounds={targetBounds}
          cells={cells}
          colorScheme={colorScheme}
          renderPin={renderPin}
          onBoundsChange={bounds => setViewport(createViewport(bounds, size))}
          onPressPin={pressPin}
        />
      ) : (
        <OutlineMap
          key={target.id}
          viewport={viewport}
          cells={cells}
          places={places}
          onViewportChange={setViewport}
          onPressPin={pressPin}
        />
      )}
      {/* At the top, because the system maps' legal notices must stay visible. */}
      <View className="absolute right-2 top-2 flex-row rounded-full border border-rule bg-sheet">
        <IconButton
          label="Zoom out"
          isRepeatable
          icon="remove"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          label="Zoom in"
          isRepeatable
          icon="add"
          onPress={() =>
            zoomBy(
              ZOOM_STEP,
              isPicker ? undefined : findZoomFocus(cells, viewport),
            )
          }
        />
        <IconButton
          label="Show all places"
          icon="earth-outline"
          onPress={showAll}
        />
      </View>
    </>
  );
}
