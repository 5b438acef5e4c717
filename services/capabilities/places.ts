export type PlaceCapabilities = object;
