import {View} from 'react-native';

import Button from '@/components/common/Button';
import type {FieldFilling} from '@/hooks/ocr/useFieldFilling';

import FillRow from './FillRow';

type Props = {filling: FieldFilling};

/** "Use all" fills the empty fields, and "Replace" also those that differ. */
export default function FillActions({filling}: Props) {
  const {pendingValues, differingValues, shotCount, thumbName} = filling;
  const canFill = pendingValues.length > 0;
  const canReplace = differingValues.length > 0;
  const scope = shotCount > 1 ? ` on all ${shotCount} shots` : '';

  return (
    <View className="gap-2">
      {(canFill || !canReplace) && (
        <FillRow
          thumbName={thumbName}
          text={
            canFill
              ? `Fills in ${pendingValues.join(' · ')}${scope}`
              : 'Nothing more to fill in.'
          }
        >
          <Button
            label="Use all"
            variant="compact"
            disabled={!canFill}
            onPress={filling.fillEmptyFields}
          />
        </FillRow>
      )}
      {canReplace && (
        <FillRow
          thumbName={thumbName}
          text={`Replaces ${differingValues.join(' · ')}${scope}`}
        >
          <Button
            label="Replace"
            variant="compact"
            onPress={filling.replaceFields}
          />
        </FillRow>
      )}
    </View>
  );
}
