import {useEffect, useMemo, useRef, useState} from 'react';
import type MapView from 'react-native-maps';
import type {Region} from 'react-native-maps';

import type {SystemMapProps} from '@/services/capabilities/places';
import type {GeoBounds} from '@/services/search/itemQuery';

import CellMarker from './CellMarker';
import {
  ClusteredMap,
  listClusterCells,
  type Cluster,
  type ClusterIndex,
} from './clustering';

const MOVE_DURATION_MS = 250;

const MAP_OPTIONS = {
  style: {flex: 1},
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsPointsOfInterests: false,
};

const CLUSTER_OPTIONS = {
  radius: 60,
  // Otherwise a tap on a cluster also zooms, or fans its markers out.
  preserveClusterPressBehavior: true,
  spiralEnabled: false,
  // Its LayoutAnimation would animate the rest of the screen too.
  animationEnabled: false,
};

function toRegion({south, west, north, east}: GeoBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    // MapKit throws for a wider span, and Google Maps wraps it round.
    longitudeDelta: Math.min(east - west, 359),
  };
}

function toBounds(region: Region): GeoBounds {
  const {latitude, longitude, latitudeDelta} = region;
  // Android reports a negative span across the antimeridian.
  const longitudeDelta =
    region.longitudeDelta + (region.longitudeDelta <= 0 ? 360 : 0);
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

export default function SystemMap({
  targetBounds,
  cells,
  colorScheme,
  renderPin,
  onBoundsChange,
  onPressPin,
}: SystemMapProps) {
  const mapRef = useRef<MapView>(null);
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const [initialRegion] = useState(() => toRegion(targetBounds));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady)
      mapRef.current?.animateToRegion(toRegion(targetBounds), MOVE_DURATION_MS);
  }, [isReady, targetBounds]);

  // The library rebuilds its index whenever its children change.
  const markers = useMemo(
    () =>
      cells.map(cell => (
        <CellMarker
          key={`${cell.position.lat},${cell.position.lng}`}
          coordinate={{
            latitude: cell.position.lat,
            longitude: cell.position.lng,
          }}
          cells={[cell]}
          renderPin={renderPin}
          onPressPin={onPressPin}
        />
      )),
    [cells, renderPin, onPressPin],
  );

  function renderCluster({id, geometry}: Cluster) {
    const [longitude, latitude] = geometry.coordinates;
    return (
      <CellMarker
        key={id}
        coordinate={{latitude, longitude}}
        cells={listClusterCells(clusterIndexRef.current, id)}
        renderPin={renderPin}
        onPressPin={onPressPin}
      />
    );
  }

  return (
    <ClusteredMap
      {...MAP_OPTIONS}
      {...CLUSTER_OPTIONS}
      ref={mapRef}
      superClusterRef={clusterIndexRef}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      renderCluster={renderCluster}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region => onBoundsChange(toBounds(region))}
    >
      {markers}
    </ClusteredMap>
  );
}
