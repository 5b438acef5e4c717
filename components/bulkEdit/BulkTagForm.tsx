import AppText from '@/components/common/AppText';
import DiscardDialog from '@/components/common/DiscardDialog';
import type {BulkFormProps} from '@/hooks/bulkEdit/useBulkActions';
import {useTagDraft} from '@/hooks/bulkEdit/useTagDraft';
import {showToast} from '@/hooks/feedback';
import {useDiscardPrompt} from '@/hooks/useDiscardPrompt';
import type {ItemPreview} from '@/services/archive/itemColumns';
import {countLostCategories} from '@/services/editing/draftFiling';
import type {SelectionSummary} from '@/services/editing/selectionSummary';
import {getPosition} from '@/services/places/positionEdits';
import {formatCount} from '@/utils/format';

import BulkTagFields from './BulkTagFields';
import FormPage from './FormPage';
import PhotoStrip from './PhotoStrip';

type Props = Omit<BulkFormProps, 'itemIds'> & {
  title: string;
  summary: SelectionSummary;
  previews: ItemPreview[];
  isVisit: boolean;
};

function describeLoss(itemCount: number): string | undefined {
  if (itemCount === 0) return undefined;
  return `${formatCount(itemCount, 'reference')} will lose ${itemCount === 1 ? 'its' : 'their'} category.`;
}

export default function BulkTagForm({
  title,
  summary,
  previews,
  isVisit,
  onApply,
  onClose,
}: Props) {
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
      warning={describeLoss(countLostCategories(form.draft))}
      onApply={form.hasChanges ? applyDraft : undefined}
      onClose={requestClose}
    >
      <PhotoStrip items={previews} />
      <AppText variant="note" tone="soft">
        {isVisit
          ? `Goes on all ${formatCount(summary.itemCount, 'photo')}.`
          : 'Only what you change here is changed. A dash marks a tag that only some of them have.'}
      </AppText>
      <BulkTagFields
        form={form}
        position={previews.map(getPosition).find(Boolean) ?? null}
        showsFiling={!isVisit}
      />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </FormPage>
  );
}
