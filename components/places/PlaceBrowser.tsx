import {useRef, useState} from 'react';
import {View} from 'react-native';

import LoadingRows from '@/components/browse/LoadingRows';
import EmptyState from '@/components/common/EmptyState';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {Size} from '@/services/capabilities/media';
import type {MapOverview} from '@/services/places/mapCells';
import type {PlaceCounts} from '@/services/places/placeCounts';

import LocationHint from './LocationHint';
import PlaceList from './PlaceList';
import PlaceMap, {type PlaceMapHandle} from './PlaceMap';

type Props = {
  /** Both are undefined while they load. */
  overview: MapOverview | undefined;
  counts: PlaceCounts | undefined;
  isLocationDenied: boolean;
};

export default function PlaceBrowser({
  overview,
  counts,
  isLocationDenied,
}: Props) {
  const mapRef = useRef<PlaceMapHandle>(null);
  const [mapSize, setMapSize] = useState<Size>();
  const {isLandscape, isShort} = useWindowShape();
  const hasMap = overview?.cells.length !== 0;

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
      {hasMap && (
        <View
          role="group"
          aria-label="Map"
          onLayout={({nativeEvent: {layout}}) =>
            setMapSize({width: layout.width, height: layout.height})
          }
          className={`ml-5 overflow-hidden rounded-card bg-paper ${isShort ? 'mt-2' : 'mt-4'} ${isLandscape ? 'mb-5 flex-[1.8]' : 'mb-1 mr-5 flex-[1.5]'}`}
        >
          {overview && mapSize && (
            <PlaceMap
              ref={mapRef}
              size={mapSize}
              overview={overview}
              places={counts?.places ?? []}
            />
          )}
        </View>
      )}
      <View className="flex-1">
        {counts ? (
          <PlaceList
            counts={counts}
            header={
              <>
                {isLocationDenied && <LocationHint />}
                {!hasMap && (
                  <EmptyState
                    icon="map-outline"
                    title="Nothing on the map yet"
                    message="References appear here when you capture them with location on, or import photos that carry one."
                  />
                )}
              </>
            }
            onShowOnMap={bounds => mapRef.current?.showBounds(bounds)}
          />
        ) : (
          <LoadingRows />
        )}
      </View>
    </View>
  );
}
