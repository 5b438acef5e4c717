import Constants from 'expo-constants';
import {Linking, Platform, Share} from 'react-native';

import {systemCapabilities} from '@/device/system';

import {testContract} from '../contracts/contract';
import {appListingContract} from '../contracts/system';
import {openBrowserAsync} from '../fakes/packages/expo-web-browser';
import {allowLoggedErrors} from '../support/loggedErrors';

jest.mock('expo-constants', () => ({__esModule: true, default: {}}));

const APP_STORE_URL = 'https://apps.apple.com/app/id1';
const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=a.b';
const STORE_URL = Platform.select({
  ios: APP_STORE_URL,
  android: PLAY_STORE_URL,
});

const {appListing} = systemCapabilities;

beforeEach(() => {
  Constants.expoConfig = {version: '1.2.3', ios: {}, android: {}};
});

testContract(appListingContract, () => systemCapabilities);

test('there is no store URL without a store id', () => {
  expect(appListing.getStoreUrl()).toBeNull();
});

test('the store URL is the one for this platform', () => {
  Constants.expoConfig.ios.appStoreUrl = APP_STORE_URL;
  Constants.expoConfig.android.playStoreUrl = PLAY_STORE_URL;
  expect(appListing.getStoreUrl()).toBe(STORE_URL);
});

test('the review page opens in the store app', async () => {
  await appListing.openReviewPage(STORE_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `${APP_STORE_URL}?action=write-review`,
      android: `${PLAY_STORE_URL}&showAllReviews=true`,
    }),
  );
});

test('the store page opens in a browser when no app handles it', async () => {
  allowLoggedErrors(/No app opens/);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await appListing.openReviewPage(STORE_URL);
  expect(openBrowserAsync).toHaveBeenCalledWith(STORE_URL);
});

test('a shared link travels in the message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await appListing.shareMessage(STORE_URL);
  expect(share).toHaveBeenCalledWith({message: STORE_URL});
});
