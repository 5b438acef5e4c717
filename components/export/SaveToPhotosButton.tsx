import Button from '@/components/common/Button';
import {useSelectionExport} from '@/hooks/export/useSelectionExport';

import ExportDialogs from './ExportDialogs';

type Props = {itemIds: string[]};

export default function SaveToPhotosButton({itemIds}: Props) {
  const {job, saveToLibrary} = useSelectionExport(itemIds);
  return (
    <>
      <Button
        label="Save to Photos"
        icon="download-outline"
        variant="compact"
        disabled={job.isRunning}
        onPress={saveToLibrary}
      />
      <ExportDialogs job={job} isSingleItem={itemIds.length === 1} />
    </>
  );
}
