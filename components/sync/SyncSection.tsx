import {router} from 'expo-router';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {useFontScale} from '@/hooks/useFontScale';

import SyncFixButton from './SyncFixButton';
import SyncStatusText from './SyncStatusText';

const MIN_STATUS_WIDTH = 170;

const openSyncScreen = () => router.navigate('/settings/sync');

export default function SyncSection() {
  const {requestSync, fix, ...status} = useSyncStatus();
  const fontScale = useFontScale();
  const canRetry = status.state === 'paused' && fix === null;
  const hasAction = canRetry || status.state === 'notSetUp';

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
        {canRetry && (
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
        {fix && (
          <View className="w-full">
            <SyncFixButton fix={fix} />
          </View>
        )}
      </View>
    </Card>
  );
}
