/** react-native-map-clustering, with the types that its own declare as `any`. */

import type {ComponentProps, ComponentType, ReactNode, RefObject} from 'react';
import LibraryMap from 'react-native-map-clustering';
import type MapView from 'react-native-maps';

import type {MapCell} from '@/services/capabilities/places';
import {logError} from '@/utils/errors';

export type Cluster = {
  id: number;
  geometry: {coordinates: [lng: number, lat: number]};
};

/** A leaf's properties are the props of its marker element. */
export type ClusterIndex = {
  getLeaves(
    clusterId: number,
    limit: number,
  ): {properties: {cells: MapCell[]}}[];
};

type TypedProps = {
  ref: RefObject<MapView | null>;
  superClusterRef: RefObject<ClusterIndex | null>;
  renderCluster: (cluster: Cluster) => ReactNode;
};

export const ClusteredMap = LibraryMap as ComponentType<
  Omit<ComponentProps<typeof LibraryMap>, keyof TypedProps> & TypedProps
>;

/** Empty for a stale cluster, which the library keeps if cells change mid-move. */
export function listClusterCells(
  index: ClusterIndex | null,
  clusterId: number,
): MapCell[] {
  try {
    const leaves = index?.getLeaves(clusterId, Infinity) ?? [];
    return leaves.flatMap(leaf => leaf.properties.cells);
  } catch (error) {
    logError(`Cluster ${clusterId} is not in the current index`, error);
    return [];
  }
}
