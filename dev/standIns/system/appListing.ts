/** A local page stands in for the store and for the message in a share sheet. */

import {appListing as phoneListing} from '@/device/system/appListing';
import {openLink} from '@/device/system/openLink';
import type {AppListing} from '@/services/capabilities/system';

const STORE_URL = `${location.origin}/store-listing.html`;

export const appListing: AppListing = {
  ...phoneListing,
  getStoreUrl: () => STORE_URL,
  openReviewPage: openLink,
  shareMessage: message =>
    openLink(`${STORE_URL}?${new URLSearchParams({message})}`),
};
