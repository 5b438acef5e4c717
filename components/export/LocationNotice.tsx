import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';

type Props = {notice: string; includesLocation: boolean};

/** Says what happens to location, before anything is exported. */
export default function LocationNotice({notice, includesLocation}: Props) {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-paper p-3.5">
      <Icon
        name={
          includesLocation ? 'location-outline' : 'shield-checkmark-outline'
        }
        tone={includesLocation ? 'accent' : 'ink'}
      />
      <AppText variant="note" className="flex-1">
        {notice}
      </AppText>
    </View>
  );
}
