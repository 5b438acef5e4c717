export type ExportCapabilities = object;
