import {useState} from 'react';

import BarButton from '@/components/common/BarButton';
import type {SelectionActionProps} from '@/components/selection/actionProps';
import {useSelectionExport} from '@/hooks/export/useSelectionExport';
import {formatCount} from '@/utils/format';

import DestinationSheet from './DestinationSheet';
import ExportDialogs from './ExportDialogs';

const LOCATION_KEPT_NOTICE =
  'Coordinates and place names are included, because “Keep location when sharing” is on in Settings.';
const LOCATION_REMOVED_NOTICE =
  'Coordinates and place names are left out, and so are keywords and titles that Spolia recognises as a place or address.';

export default function ExportAction({itemIds, onDone}: SelectionActionProps) {
  const {job, includesLocation, shareSingleItem, shareZip, exportToDirectory} =
    useSelectionExport(itemIds, onDone);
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
          notice={
            includesLocation ? LOCATION_KEPT_NOTICE : LOCATION_REMOVED_NOTICE
          }
          includesLocation={includesLocation}
          directoryDescription="Separate files, in a folder you choose."
          onZip={shareZip}
          onDirectory={exportToDirectory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <ExportDialogs job={job} isSingleItem={isSingleItem} />
    </>
  );
}
