import {View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import LinkRow from '@/components/common/LinkRow';

type Props = {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
};

/** An outlined row above the filing buttons. */
export default function ShortcutRow({icon, ...linkProps}: Props) {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-rule px-4">
      <Icon name={icon} />
      <View className="flex-1">
        <LinkRow {...linkProps} />
      </View>
    </View>
  );
}
