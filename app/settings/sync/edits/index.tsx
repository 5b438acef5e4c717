import ScrollScreen from '@/components/common/ScrollScreen';
import ConflictList from '@/components/conflicts/ConflictList';
import {useConflictedRecords} from '@/hooks/conflicts/useConflict';

export default function ConflictsScreen() {
  const records = useConflictedRecords();
  return (
    <ScrollScreen title="Edits to review">
      {records && <ConflictList records={records} />}
    </ScrollScreen>
  );
}
