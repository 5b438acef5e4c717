import {router} from 'expo-router';

import ExportEverythingRow from '@/components/backup/ExportEverythingRow';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import {useTrashContents} from '@/hooks/trash/useTrashContents';
import {formatNumber} from '@/utils/format';

export default function ArchiveSection() {
  const trashCount = useTrashContents()?.totalCount;

  return (
    <Card label="Archive">
      <LinkRow
        label="Recently deleted"
        detail={trashCount ? formatNumber(trashCount) : undefined}
        onPress={() => router.navigate('/settings/recently-deleted')}
      />
      <LinkRow
        label="Storage"
        onPress={() => router.navigate('/settings/storage')}
      />
      <ExportEverythingRow />
      <LinkRow
        label="Restore my archive"
        onPress={() => router.navigate('/restore')}
      />
      <LinkRow
        label="Vocabulary"
        onPress={() => router.navigate('/settings/vocabulary')}
      />
    </Card>
  );
}
