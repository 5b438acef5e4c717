import DiscardDialog from '@/components/common/DiscardDialog';
import {useTagDraft} from '@/hooks/bulkEdit/useTagDraft';
import {showToast} from '@/hooks/feedback';
import {useDiscardPrompt} from '@/hooks/useDiscardPrompt';
import type {SelectionSummary} from '@/services/editing/selectionSummary';

import type {BulkSheetProps} from './bulkSheetProps';
import BulkTagFields from './BulkTagFields';
import FormPage from './FormPage';

type Props = Omit<BulkSheetProps, 'itemIds'> & {
  title: string;
  summary: SelectionSummary;
};

export default function BulkTagForm({title, summary, onApply, onClose}: Props) {
  const form = useTagDraft(summary);
  const {requestClose, dialogProps} = useDiscardPrompt(
    form.hasChanges,
    onClose,
  );

  function applyDraft() {
    const patch = form.buildPatch();
    if (patch) onApply(patch);
    else showToast('Correct the marked field, then apply again');
  }

  return (
    <FormPage
      title={title}
      onApply={form.hasChanges ? applyDraft : undefined}
      onClose={requestClose}
    >
      <BulkTagFields form={form} />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </FormPage>
  );
}
