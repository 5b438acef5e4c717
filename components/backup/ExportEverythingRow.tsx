import {useState} from 'react';

import Dialog from '@/components/common/Dialog';
import LinkRow from '@/components/common/LinkRow';
import DestinationSheet from '@/components/export/DestinationSheet';
import ExportDialogs from '@/components/export/ExportDialogs';
import SkippedItemList from '@/components/export/SkippedItemList';
import {useArchiveExport} from '@/hooks/backup/useArchiveExport';
import {formatCount} from '@/utils/format';

type Props = {description?: string};

export default function ExportEverythingRow({description}: Props) {
  const {job, prompt, shareZip, exportToDirectory} = useArchiveExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        label="Export everything"
        description={description}
        onPress={() => setIsSheetOpen(true)}
      />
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
      {prompt ? (
        <Dialog
          title={`This backup would lack ${formatCount(prompt.question.length, 'original')}`}
          actions={[
            {label: 'Export anyway', onPress: () => prompt.submitAnswer(true)},
          ]}
          onClose={() => prompt.submitAnswer(false)}
        >
          <SkippedItemList items={prompt.question} />
        </Dialog>
      ) : (
        <ExportDialogs job={job} />
      )}
    </>
  );
}
