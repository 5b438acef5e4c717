import RestoreDialogs from '@/components/backup/RestoreDialogs';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import ScrollScreen from '@/components/common/ScrollScreen';
import RestoreFromSyncRow from '@/components/sync/RestoreFromSyncRow';
import {useRestore} from '@/hooks/backup/useRestore';
import {useServices} from '@/hooks/useServices';

export default function RestoreScreen() {
  const restore = useRestore();
  const {syncProviders} = useServices().device;
  return (
    <ScrollScreen title="Restore my archive">
      <AppText tone="soft">
        Your references, projects and Boards join what is already on this
        device. Nothing is deleted, and you can take back what you have deleted
        or changed since.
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
        {syncProviders.map(provider => (
          <RestoreFromSyncRow key={provider.kind} provider={provider} />
        ))}
      </Card>
      <RestoreDialogs restore={restore} />
    </ScrollScreen>
  );
}
