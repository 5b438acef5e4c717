import ScrollScreen from '@/components/common/ScrollScreen';
import DownloadsCard from '@/components/storage/DownloadsCard';
import LargestFilesCard from '@/components/storage/LargestFilesCard';
import SafekeepingCard from '@/components/storage/SafekeepingCard';
import UsageCard from '@/components/storage/UsageCard';
import {useStorageUsage} from '@/hooks/storage/useStorageUsage';

export default function StorageRoute() {
  const {usage, progress, measureAgain} = useStorageUsage();
  return (
    <ScrollScreen title="Storage">
      <UsageCard usage={usage} progress={progress} />
      <SafekeepingCard onChecked={measureAgain} />
      <DownloadsCard onDropped={measureAgain} />
      <LargestFilesCard entries={usage?.largestItems ?? []} />
    </ScrollScreen>
  );
}
