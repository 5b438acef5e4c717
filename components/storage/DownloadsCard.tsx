import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import ProgressDialog from '@/components/common/ProgressDialog';
import OnDemandSwitch from '@/components/sync/OnDemandSwitch';
import {useDropOriginals} from '@/hooks/storage/useDropOriginals';
import {useSyncStore} from '@/store/syncStore';

type Props = {onDropped: () => void};

export default function DownloadsCard({onDropped}: Props) {
  const settings = useSyncStore(state => state.settings);
  const {progress, startDrop, cancelJob} = useDropOriginals(onDropped);
  if (!settings?.location) return null;

  return (
    <>
      <Card label="Originals">
        <OnDemandSwitch value={settings.downloadsOnDemand} />
        {settings.downloadsOnDemand && (
          <LinkRow
            label="Remove downloaded originals"
            description="Each is first verified in your sync folder. Those added on this device stay."
            onPress={startDrop}
          />
        )}
      </Card>
      {progress && (
        <ProgressDialog
          title="Removing downloads"
          progress={progress}
          onCancel={cancelJob}
        />
      )}
    </>
  );
}
