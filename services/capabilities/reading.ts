export type ReadingCapabilities = object;
