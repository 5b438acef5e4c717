import {useState} from 'react';

import Dialog from '@/components/common/Dialog';
import {useTagDraft} from '@/hooks/bulkEdit/useTagDraft';
import {showToast} from '@/hooks/feedback';
import {useBackButton} from '@/hooks/useBackButton';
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
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = form.hasChanges
    ? () => setIsConfirmingClose(true)
    : onClose;
  useBackButton(requestClose, form.hasChanges);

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
      {isConfirmingClose && (
        <Dialog
          title="Discard these changes?"
          message="They have not been applied yet."
          actions={[{label: 'Discard', variant: 'danger', onPress: onClose}]}
          closeLabel="Keep editing"
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </FormPage>
  );
}
