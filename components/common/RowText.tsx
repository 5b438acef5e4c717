import {View} from 'react-native';

import AppText from './AppText';

type Props = {label: string; description?: string};

export default function RowText({label, description}: Props) {
  return (
    <View className="flex-1 gap-0.5">
      <AppText>{label}</AppText>
      {description !== undefined && (
        <AppText variant="note" tone="soft">
          {description}
        </AppText>
      )}
    </View>
  );
}
