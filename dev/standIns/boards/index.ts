import type {BoardCapabilities} from '@/services/capabilities/boards';

export const boardCapabilities: BoardCapabilities = {};
