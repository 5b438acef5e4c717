import {router} from 'expo-router';

import ExportEverythingRow from '@/components/backup/ExportEverythingRow';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import {useTrashCount} from '@/hooks/trash/useTrashCount';
import {formatNumber} from '@/utils/format';

export default function ArchiveSection() {
  const trashCount = useTrashCount();

  return (
    <Card label="Archive">
      <LinkRow
        label="Recently deleted"
        detail={trashCount ? formatNumber(trashCount) : undefined}
        onPress={() => router.navigate('/settings/recently-deleted')}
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
