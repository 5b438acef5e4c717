import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';

type Props = {notices: string[]};

export default function BoardNotices({notices}: Props) {
  return notices.map(notice => (
    <View key={notice} className="flex-row gap-2">
      <Icon name="information-circle-outline" size={17} tone="accent" />
      <AppText variant="note" tone="soft" className="flex-1">
        {notice}
      </AppText>
    </View>
  ));
}
