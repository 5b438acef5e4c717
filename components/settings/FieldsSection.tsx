import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import SwitchRow from '@/components/common/SwitchRow';
import {FIELD_LABELS, OPTIONAL_FIELDS} from '@/constants/fields';
import {useFieldSwitches} from '@/hooks/settings/useFieldSwitches';

export default function FieldsSection() {
  const {isFieldEnabled, switchField} = useFieldSwitches();

  return (
    <View className="gap-2">
      <Card label="Fields">
        {OPTIONAL_FIELDS.map(field => (
          <SwitchRow
            key={field}
            label={FIELD_LABELS[field]}
            value={isFieldEnabled(field)}
            onChange={isEnabled => switchField(field, isEnabled)}
          />
        ))}
      </Card>
      <AppText variant="note" tone="soft">
        A field that is off is hidden everywhere and is not shared. Its values
        are kept.
      </AppText>
    </View>
  );
}
