import sum from 'lodash/sum';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import ProgressBar from '@/components/common/ProgressBar';
import RowText from '@/components/common/RowText';
import type {StorageKind, StorageUsage} from '@/services/storage/storageUsage';
import type {Progress} from '@/utils/cancellation';
import {formatBytes} from '@/utils/formatBytes';

const KIND_LABELS: [StorageKind, string][] = [
  ['photos', 'Photos'],
  ['videos', 'Videos'],
  ['developed', 'Adjusted copies'],
  ['thumbnails', 'Thumbnails'],
  ['trash', 'Recently deleted'],
  ['database', 'Tags and their daily copy'],
];

type Props = {usage: StorageUsage | undefined; progress: Progress};

export default function UsageCard({usage, progress}: Props) {
  if (!usage) {
    return (
      <Card>
        <View className="gap-3 py-4">
          <AppText tone="soft">Measuring your archive</AppText>
          <ProgressBar label="Measuring your archive" progress={progress} />
        </View>
      </Card>
    );
  }
  const {bytesByKind, freeBytes} = usage;
  return (
    <Card>
      <View className="gap-0.5 py-3">
        <AppText variant="title">
          {formatBytes(sum(Object.values(bytesByKind)))}
        </AppText>
        <AppText variant="note" tone="soft">
          On this device, which has {formatBytes(freeBytes)} free.
        </AppText>
      </View>
      {KIND_LABELS.filter(([kind]) => bytesByKind[kind] > 0).map(
        ([kind, label]) => (
          <View
            key={kind}
            accessible
            className="min-h-11 flex-row items-center gap-2 py-2"
          >
            <RowText label={label} />
            <AppText variant="mono" tone="soft">
              {formatBytes(bytesByKind[kind])}
            </AppText>
          </View>
        ),
      )}
    </Card>
  );
}
