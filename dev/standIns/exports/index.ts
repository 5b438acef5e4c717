import type {ExportCapabilities} from '@/services/capabilities/exports';

export const exportCapabilities: ExportCapabilities = {};
