import type {ReadingCapabilities} from '@/services/capabilities/reading';

export const readingCapabilities: ReadingCapabilities = {};
