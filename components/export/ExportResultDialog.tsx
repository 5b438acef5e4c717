import Dialog from '@/components/common/Dialog';
import type {ExportResult} from '@/hooks/export/useExportJob';
import {formatCount} from '@/utils/format';

import SkippedItemList from './SkippedItemList';

type Props = {result: ExportResult; onClose: () => void};

export default function ExportResultDialog({result, onClose}: Props) {
  const {exportedCount, skipped, directoryName} = result;
  const hasExported = exportedCount > 0;
  const message = [
    hasExported && directoryName && `Saved to “${directoryName}”.`,
    skipped.length > 0 &&
      `Left out ${formatCount(skipped.length, 'reference')}:`,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Dialog
      title={
        hasExported
          ? `${formatCount(exportedCount, 'reference')} exported`
          : 'No references exported'
      }
      message={message || undefined}
      closeLabel="Done"
      onClose={onClose}
    >
      <SkippedItemList items={skipped} />
    </Dialog>
  );
}
