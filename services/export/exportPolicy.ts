import memoize from 'lodash/memoize';

import type {Archive} from '@/services/archive/archive';
import {
  getSettings,
  listEnabledFields,
} from '@/services/database/settingsRecord';
import {
  loadGeocodeCache,
  type PlaceNameLookup,
} from '@/services/places/geocodeCache';

import {toAnswerKey} from './location/addressAnswers';

type SharingOptions = {shareLocation: boolean; includesNotes?: boolean};

export type Selection = SharingOptions & {itemIds: string[]};

/** Everything that decides what an exported file says. */
export type ExportPolicy = SharingOptions & {
  enabledFields: readonly string[];
  getPlaceName?: PlaceNameLookup;
  /** The user's answer about a possible address. Undefined if never asked. */
  isApproved?: (text: string) => boolean | undefined;
};

export function keepsLocation(policy: ExportPolicy): boolean {
  return policy.shareLocation && policy.enabledFields.includes('place');
}

export async function getExportPolicy(
  {db}: Archive,
  {shareLocation, includesNotes}: SharingOptions,
): Promise<ExportPolicy> {
  const {addressAnswers} = await getSettings(db);
  return {
    shareLocation,
    includesNotes,
    enabledFields: await listEnabledFields(db),
    getPlaceName: await loadGeocodeCache(db),
    isApproved: memoize((text: string) => addressAnswers[toAnswerKey(text)]),
  };
}
