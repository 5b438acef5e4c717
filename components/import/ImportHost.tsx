import {useImportSummary} from '@/hooks/import/useImportSummary';
import {useImportStore} from '@/store/importStore';
import {useIncomingShareStore} from '@/store/incomingShareStore';

import ImportSourceSheet from './ImportSourceSheet';
import ImportStatusBar from './ImportStatusBar';
import ImportSummaryDialog from './ImportSummaryDialog';
import IncomingShareSheet from './IncomingShareSheet';
import PdfPagePicker from './PdfPagePicker';

/** The parts of import and share-in that show whichever screen is open. */
export default function ImportHost() {
  const isSourceSheetOpen = useImportStore(state => state.isSourceSheetOpen);
  const isShareOpen = useIncomingShareStore(state => state.isOpen);
  const pageQuestion = useImportStore(state => state.pageQuestion);
  const {summary, isCameraOpen} = useImportSummary();
  return (
    <>
      <ImportStatusBar isCameraOpen={isCameraOpen} />
      {isSourceSheetOpen && <ImportSourceSheet />}
      {summary && <ImportSummaryDialog summary={summary} />}
      {isShareOpen && <IncomingShareSheet />}
      {pageQuestion && (
        <PdfPagePicker key={pageQuestion.pdf.uri} question={pageQuestion} />
      )}
    </>
  );
}
