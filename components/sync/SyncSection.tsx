import {router} from 'expo-router';
import {Pressable, View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {useFontScale} from '@/hooks/useFontScale';

import SyncStatusText from './SyncStatusText';

const MIN_STATUS_WIDTH = 170;

const openSyncScreen = () => router.navigate('/settings/sync');

export default function SyncSection() {
  const {requestSync, ...status} = useSyncStatus();
  const fontScale = useFontScale();
  const hasAction = status.state === 'paused' || status.state === 'notSetUp';

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end">
        <Pressable
          role="button"
          accessibilityHint="Opens the sync settings"
          onPress={openSyncScreen}
          className="shrink grow flex-row items-center gap-2 active:opacity-60"
          style={{flexBasis: MIN_STATUS_WIDTH * fontScale}}
        >
          <View className="flex-1">
            <SyncStatusText {...status} />
          </View>
          {!hasAction && <Icon name="chevron-forward" size={16} />}
        </Pressable>
        {status.state === 'paused' && (
          <Button
            label="Retry"
            variant="link"
            onPress={requestSync}
            className="-mr-2"
          />
        )}
        {status.state === 'notSetUp' && (
          <Button
            label="Set up sync"
            variant="link"
            onPress={openSyncScreen}
            className="-mr-2"
          />
        )}
      </View>
    </Card>
  );
}
