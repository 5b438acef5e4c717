import {View} from 'react-native';

import DatePage from '@/components/bulkEdit/DatePage';
import PositionSheet from '@/components/bulkEdit/PositionSheet';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import FieldRow from '@/components/common/FieldRow';
import ValueRow from '@/components/filing/ValueRow';
import {useBulkActions} from '@/hooks/bulkEdit/useBulkActions';
import {useFileSummary} from '@/hooks/item/useFileSummary';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {formatPosition, getPosition} from '@/services/places/positionEdits';
import type {Item} from '@/services/records/records';
import {formatDateTime} from '@/utils/dates';

type Props = {item: Item};

/** When and where the picture was taken, and its file. */
export default function FileCard({item}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  const {action, setAction, getFormProps} = useBulkActions<'date' | 'position'>(
    [item.id],
  );
  const {name, size} = useFileSummary(item);
  const position = getPosition(item);

  return (
    <View className="mt-1">
      <Card>
        <ValueRow
          label="Date"
          value={
            formatDateTime(item.capturedAt) +
            (item.isDateEstimated ? ' (estimated)' : '')
          }
          onPress={() => setAction('date')}
        />
        {isFieldEnabled('place') && (
          <ValueRow
            label="Position"
            value={position ? formatPosition(position) : ''}
            onPress={() => setAction('position')}
          />
        )}
        <FieldRow label="File">
          <View className="py-3.5">
            <AppText selectable>{name}</AppText>
            <AppText variant="mono" tone="soft">
              {size}
            </AppText>
          </View>
        </FieldRow>
      </Card>
      {action === 'date' && <DatePage {...getFormProps('Redated')} />}
      {action === 'position' && <PositionSheet {...getFormProps('Moved')} />}
    </View>
  );
}
