import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon, {type IconName} from '@/components/common/Icon';
import type {SyncStatus} from '@/services/sync/syncStatus';

const ICONS: Record<SyncStatus['state'], IconName> = {
  notSetUp: 'cloud-outline',
  syncing: 'sync-outline',
  waitingForWifi: 'wifi-outline',
  paused: 'cloud-offline-outline',
  upToDate: 'cloud-done-outline',
};

type Props = {state: SyncStatus['state']; title: string; detail: string};

export default function SyncStatusText({state, title, detail}: Props) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Icon
        name={ICONS[state]}
        size={24}
        tone={state === 'paused' ? 'accent' : 'ink'}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="note" tone="soft">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
