import {useEffect, useState, type ReactNode} from 'react';

import ProgressDialog from '@/components/common/ProgressDialog';
import type {ExportJob} from '@/hooks/export/useExportJob';

import AddressDialog from './AddressDialog';
import ExportResultDialog from './ExportResultDialog';

// One photo is ready sooner, and a dialog would only flash before the sheet.
const SINGLE_ITEM_DELAY_MS = 500;

type Props = {job: ExportJob; isSingleItem?: boolean};

export default function ExportDialogs({job, isSingleItem = false}: Props) {
  if (job.question) return <AddressDialog question={job.question} />;
  if (job.result) {
    return <ExportResultDialog result={job.result} onClose={job.closeResult} />;
  }
  if (!job.progress) return null;
  const dialog = (
    <ProgressDialog
      title="Exporting"
      progress={job.progress}
      onCancel={job.cancelJob}
    />
  );
  return isSingleItem ? <Delayed>{dialog}</Delayed> : dialog;
}

function Delayed({children}: {children: ReactNode}) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SINGLE_ITEM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? children : null;
}
