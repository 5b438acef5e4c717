import {useState} from 'react';

import BarButton from '@/components/common/BarButton';
import type {SelectionActionProps} from '@/components/selection/actionProps';
import {useSelectionExport} from '@/hooks/export/useSelectionExport';
import {useSharingOptions} from '@/hooks/export/useSharingOptions';
import {formatCount} from '@/utils/format';

import DestinationSheet from './DestinationSheet';
import ExportDialogs from './ExportDialogs';

export default function ExportAction({itemIds, onDone}: SelectionActionProps) {
  const {job, shareSingleItem, shareZip, exportToDirectory, saveToLibrary} =
    useSelectionExport(itemIds, onDone);
  const {includesLocation, notice} = useSharingOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSingleItem = itemIds.length === 1;

  return (
    <>
      <BarButton
        label="Export"
        icon="share-outline"
        disabled={itemIds.length === 0 || job.isRunning}
        onPress={isSingleItem ? shareSingleItem : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DestinationSheet
          title={`Export ${formatCount(itemIds.length, 'reference')}`}
          description="Full-size files, with tags that Lightroom, Bridge and InDesign read. Notes and project names stay here."
          notice={notice}
          includesLocation={includesLocation}
          directoryDescription="Separate files, in a folder you choose."
          onZip={shareZip}
          onDirectory={exportToDirectory}
          onLibrary={saveToLibrary}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <ExportDialogs job={job} isSingleItem={isSingleItem} />
    </>
  );
}
