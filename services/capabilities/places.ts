import type {ComponentType, ReactNode} from 'react';

import type {ColorScheme} from '@/constants/theme';
type GeoBounds = {south: number; west: number; north: number; east: number};

export type GeoPoint = {lat: number; lng: number};

export type Address = {locality: string | null; country: string | null};

/** The items in one grid cell. `bounds` encloses them and no other item. */
export type MapCell = {
  position: GeoPoint;
  bounds: GeoBounds;
  itemCount: number;
};

export type SystemMapProps = {
  /** The map moves to each new object. Longitudes may pass ±180. */
  targetBounds: GeoBounds;
  /** Keep its identity stable: each new array is clustered again. */
  cells: MapCell[];
  colorScheme: ColorScheme;
  renderPin: (itemCount: number) => ReactNode;
  onBoundsChange: (bounds: GeoBounds) => void;
  onPressPin: (cells: MapCell[]) => void;
};

export type PlaceCapabilities = {
  /** Null where there is none, and the app draws its outline map. */
  SystemMap: ComponentType<SystemMapProps> | null;
  /** Null where nothing is known. Rejects while the geocoder is unavailable. */
  reverseGeocode: (point: GeoPoint) => Promise<Address | null>;
};
