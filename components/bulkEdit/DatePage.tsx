import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import DiscardDialog from '@/components/common/DiscardDialog';
import FieldRow from '@/components/common/FieldRow';
import Overlay from '@/components/common/Overlay';
import TextField from '@/components/common/TextField';
import FieldError from '@/components/filing/FieldError';
import type {BulkFormProps} from '@/hooks/bulkEdit/useBulkActions';
import {useDateForm} from '@/hooks/bulkEdit/useDateForm';
import {useDiscardPrompt} from '@/hooks/useDiscardPrompt';
import {useItem} from '@/hooks/useItem';
import type {Item} from '@/services/records/records';
import {formatDateTime} from '@/utils/dates';
import {formatCount} from '@/utils/format';

import FormPage from './FormPage';

const TITLE = 'Correct the date';

const PLACEHOLDERS = {
  Date: '18 October 2026',
  Time: 'Keep the time of day',
  Hours: '2, or -7 for earlier',
};

export default function DatePage(props: BulkFormProps) {
  const firstItem = useItem(props.itemIds[0] ?? null);
  return (
    <Overlay label={TITLE} onClose={props.onClose}>
      {firstItem && <DateForm firstItem={firstItem} {...props} />}
    </Overlay>
  );
}

function DateForm({
  firstItem,
  itemIds,
  onApply,
  onClose,
}: BulkFormProps & {firstItem: Item}) {
  const isSingle = itemIds.length === 1;
  const form = useDateForm(firstItem, isSingle, onApply);
  const {requestClose, dialogProps} = useDiscardPrompt(
    form.hasChanges,
    onClose,
  );
  const subject = isSingle
    ? 'It'
    : `The first of ${formatCount(itemIds.length, 'reference')}`;

  return (
    <FormPage title={TITLE} onApply={form.applyInputs} onClose={requestClose}>
      <ChipGroup>
        <Chip
          label="Set date"
          selected={!form.isShifting}
          onPress={() => form.setIsShifting(false)}
        />
        <Chip
          label="Shift by hours"
          selected={form.isShifting}
          onPress={() => form.setIsShifting(true)}
        />
      </ChipGroup>
      <Card>
        {form.fields.map(({error, ...field}) => (
          <View key={field.label}>
            <FieldRow label={field.label}>
              <TextField
                {...field}
                placeholder={PLACEHOLDERS[field.label]}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                enterKeyHint="done"
                className="px-0 py-3.5 leading-[21px]"
              />
            </FieldRow>
            <FieldError message={error} />
          </View>
        ))}
      </Card>
      {form.previewTimestamp !== undefined && (
        <AppText role="status" variant="note" tone="soft">
          {`${subject} will be dated ${formatDateTime(form.previewTimestamp)}.`}
        </AppText>
      )}
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </FormPage>
  );
}
