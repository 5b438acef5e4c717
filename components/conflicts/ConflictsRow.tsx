import {router} from 'expo-router';

import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import {useConflictedRecords} from '@/hooks/conflicts/useConflict';
import {formatCount} from '@/utils/format';

export default function ConflictsRow() {
  const count = useConflictedRecords()?.length;
  if (!count) return null;
  return (
    <Card>
      <LinkRow
        label={`${formatCount(count, 'edit')} to review`}
        description="The same field was changed on two devices. Both values are kept."
        onPress={() => router.navigate('/settings/sync/edits')}
      />
    </Card>
  );
}
