export type ImportCapabilities = object;
