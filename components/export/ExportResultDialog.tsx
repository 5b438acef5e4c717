import compact from 'lodash/compact';

import Dialog from '@/components/common/Dialog';
import type {ExportResult} from '@/hooks/export/useExportJob';
import {CancelledError} from '@/utils/cancellation';
import {describeError} from '@/utils/errors';
import {formatCount, formatNumber} from '@/utils/format';

import SkippedItemList from './SkippedItemList';

type Props = {result: ExportResult; onClose: () => void};

function getTitle({exportedCount, interruption}: ExportResult): string {
  if (interruption) {
    return interruption.error instanceof CancelledError
      ? 'Export cancelled'
      : 'The export did not finish';
  }
  return exportedCount > 0
    ? `${formatCount(exportedCount, 'reference')} exported`
    : 'No references exported';
}

function describeOutput(result: ExportResult): string | null {
  const {exportedCount, interruption, directoryName, isInLibrary} = result;
  const destination = isInLibrary
    ? 'Photos'
    : directoryName && `“${directoryName}”`;
  if (!destination) return null;
  if (!interruption)
    return exportedCount > 0 ? `Saved to ${destination}.` : null;

  const {error, total} = interruption;
  return compact([
    `Saved ${formatNumber(exportedCount)} of ${formatCount(total, 'reference')} to ${destination}.`,
    !isInLibrary && 'Exporting there again adds only the rest.',
    !(error instanceof CancelledError) && describeError(error),
  ]).join(' ');
}

export default function ExportResultDialog({result, onClose}: Props) {
  const {skipped} = result;
  const message = compact([
    describeOutput(result),
    skipped.length > 0 &&
      `Left out ${formatCount(skipped.length, 'reference')}:`,
  ]).join(' ');

  return (
    <Dialog
      title={getTitle(result)}
      message={message || undefined}
      closeLabel="Done"
      onClose={onClose}
    >
      <SkippedItemList items={skipped} />
    </Dialog>
  );
}
