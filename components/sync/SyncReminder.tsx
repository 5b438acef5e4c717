import {router} from 'expo-router';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import {useSyncReminder} from '@/hooks/sync/useSyncReminder';
import {useWindowShape} from '@/hooks/useWindowShape';

export default function SyncReminder() {
  const reminder = useSyncReminder();
  const {isLandscape, isShort} = useWindowShape();
  // A phone on its side has no height to spare.
  if (!reminder || (isLandscape && isShort)) return null;

  return (
    <BarTextScope>
      <View className="flex-row items-center border-t border-rule bg-sheet py-1 pl-5 pr-2">
        <AppText variant="note" tone="soft" className="flex-1 py-1">
          {reminder.message}
        </AppText>
        <Button
          label="Set up sync"
          variant="link"
          className="max-w-[40%]"
          onPress={() => router.navigate('/settings/sync')}
        />
        <IconButton
          label="Dismiss"
          icon="close-outline"
          tone="soft"
          onPress={reminder.dismissReminder}
        />
      </View>
    </BarTextScope>
  );
}
