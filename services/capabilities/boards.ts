export type BoardCapabilities = object;
