import type {ImportCapabilities} from '@/services/capabilities/imports';

export const importCapabilities: ImportCapabilities = {};
