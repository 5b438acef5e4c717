import Constants from 'expo-constants';
import {storeUrl as getStoreUrl} from 'expo-store-review';
import {openBrowserAsync} from 'expo-web-browser';
import {Linking, Platform, Share} from 'react-native';

import type {AppListing} from '@/services/capabilities/system';
import {logError} from '@/utils/errors';

// A Play Store URL already has a query, and an App Store URL has none.
const REVIEW_QUERY =
  Platform.OS === 'ios' ? '?action=write-review' : '&showAllReviews=true';

export const appListing: AppListing = {
  getVersion: () => Constants.expoConfig?.version ?? '',
  getStoreUrl,

  // `requestReview` may show nothing, so a button opens the store page instead.
  async openReviewPage(storeUrl) {
    try {
      await Linking.openURL(storeUrl + REVIEW_QUERY);
    } catch (error) {
      logError(`No app opens ${storeUrl}`, error);
      await openBrowserAsync(storeUrl);
    }
  },

  // Android drops `url`, so a link has to be part of the message.
  async shareMessage(message) {
    await Share.share({message});
  },
};
