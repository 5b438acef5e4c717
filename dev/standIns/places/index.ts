import type {PlaceCapabilities} from '@/services/capabilities/places';

export const placeCapabilities: PlaceCapabilities = {};
