import {APP_NAME} from '@/constants/mark';

import {runAction} from './feedback';
import {useServices} from './useServices';

export function useAppListing() {
  const {appListing} = useServices().device;
  const storeUrl = appListing.getStoreUrl();

  function openReviewPage() {
    if (storeUrl === null) return;
    runAction('The store page did not open', () =>
      appListing.openReviewPage(storeUrl),
    );
  }

  function shareStoreLink() {
    if (storeUrl === null) return;
    runAction('The link was not shared', () =>
      appListing.shareMessage(
        `${APP_NAME} is a private photo archive for architects: ${storeUrl}`,
      ),
    );
  }

  return {
    version: appListing.getVersion(),
    isListed: storeUrl !== null,
    openReviewPage,
    shareStoreLink,
  };
}
