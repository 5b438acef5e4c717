import type {SyncCapabilities} from '@/services/capabilities/sync';

export const syncCapabilities: SyncCapabilities = {};
