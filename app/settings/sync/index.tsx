import ScrollScreen from '@/components/common/ScrollScreen';
import ConflictsRow from '@/components/conflicts/ConflictsRow';
import SyncOptions from '@/components/sync/SyncOptions';
import SyncSetup from '@/components/sync/SyncSetup';
import {useSyncStore} from '@/store/syncStore';

export default function SyncScreen() {
  const settings = useSyncStore(state => state.settings);

  return (
    <ScrollScreen title="Sync">
      <ConflictsRow />
      {settings?.location === null && (
        <SyncSetup downloadsOnDemand={settings.downloadsOnDemand} />
      )}
      {settings?.location && (
        <SyncOptions
          locationName={settings.location.name}
          settings={settings}
        />
      )}
    </ScrollScreen>
  );
}
