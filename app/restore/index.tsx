import RestoreDialogs from '@/components/backup/RestoreDialogs';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import ScrollScreen from '@/components/common/ScrollScreen';
import RestoreFromSyncRow from '@/components/sync/RestoreFromSyncRow';
import {useRestore} from '@/hooks/backup/useRestore';

export default function RestoreScreen() {
  const restore = useRestore();
  return (
    <ScrollScreen title="Restore my archive">
      <AppText tone="soft">
        Your references, projects and Boards join what is already on this
        device. Where both have the same one, the latest change is kept.
      </AppText>
      <Card label="Restore from">
        <LinkRow
          label="ZIP"
          description="The file that “Export everything” made."
          onPress={restore.restoreZip}
        />
        <LinkRow
          label="Folder"
          description="An exported folder, or a ZIP that you have unzipped."
          onPress={restore.restoreDirectory}
        />
        <RestoreFromSyncRow />
      </Card>
      <RestoreDialogs restore={restore} />
    </ScrollScreen>
  );
}
