import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import {useOpenSettings} from '@/hooks/capture/useOpenSettings';

export default function LocationHint() {
  const openSettings = useOpenSettings();
  return (
    <View className="mx-5 mb-1 mt-4 gap-0.5 rounded-card bg-paper px-4 pt-3">
      <AppText role="heading" variant="strong">
        Location is off
      </AppText>
      <AppText variant="note" tone="soft">
        New photos are saved without a place. Allow location for Spolia to see
        them on the map.
      </AppText>
      <Button
        label="Open Settings"
        variant="link"
        className="-ml-2 self-start"
        onPress={openSettings}
      />
    </View>
  );
}
