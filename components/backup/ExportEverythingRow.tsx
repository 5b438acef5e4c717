import {useState} from 'react';

import LinkRow from '@/components/common/LinkRow';
import DestinationSheet from '@/components/export/DestinationSheet';
import ExportDialogs from '@/components/export/ExportDialogs';
import {useArchiveExport} from '@/hooks/backup/useArchiveExport';

export default function ExportEverythingRow() {
  const {job, shareZip, exportToDirectory} = useArchiveExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow label="Export everything" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <DestinationSheet
          title="Export everything"
          description="Every original, with its tags beside it, and all your projects and Boards. “Restore my archive” reads it back."
          notice="This includes location, notes, hidden fields and Recently deleted, whatever your sharing setting. Keep it somewhere private."
          includesLocation
          directoryDescription="Any size. If it stops, choose the same folder to carry on."
          onZip={shareZip}
          onDirectory={exportToDirectory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <ExportDialogs job={job} />
    </>
  );
}
