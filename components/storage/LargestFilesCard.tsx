import {router} from 'expo-router';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Pressable from '@/components/common/Pressable';
import RowText from '@/components/common/RowText';
import Thumbnail from '@/components/common/Thumbnail';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {StorageUsage} from '@/services/storage/storageUsage';
import {formatDate} from '@/utils/dates';
import {formatBytes} from '@/utils/formatBytes';

const KIND_LABELS = {photo: 'Photo', video: 'Video'};

type Props = {entries: StorageUsage['largestItems']};

export default function LargestFilesCard({entries}: Props) {
  const showsTitles = useEnabledFields().isFieldEnabled('title');
  if (entries.length === 0) return null;
  return (
    <Card label="Largest files">
      {entries.map(({item, size}) => (
        <Pressable
          key={item.id}
          role="button"
          onPress={() => router.navigate(`/item/${item.id}`)}
          className="flex-row items-center gap-3 py-2.5 active:opacity-60"
        >
          <Thumbnail thumbName={item.thumbName} className="h-11 w-11" />
          <RowText
            label={
              (showsTitles && item.title) ||
              item.importedName ||
              KIND_LABELS[item.kind]
            }
            description={formatDate(item.capturedAt)}
          />
          <AppText variant="mono" tone="soft">
            {formatBytes(size)}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}
