import {router} from 'expo-router';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import {APP_NAME} from '@/constants/mark';
import {useAppListing} from '@/hooks/useAppListing';

export default function AboutSection() {
  const {version, isListed, openReviewPage, shareStoreLink} = useAppListing();
  const storeRowProps = {
    disabled: !isListed,
    description: isListed ? undefined : 'This build has no store page yet.',
  };

  return (
    <>
      <Card label="About">
        <LinkRow
          label="Privacy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <LinkRow
          label="Rate the app"
          icon="open-outline"
          onPress={openReviewPage}
          {...storeRowProps}
        />
        <LinkRow
          label="Tell a colleague"
          icon="share-outline"
          onPress={shareStoreLink}
          {...storeRowProps}
        />
      </Card>
      <AppText variant="mono" tone="soft" className="text-center">
        {APP_NAME} {version}
      </AppText>
    </>
  );
}
