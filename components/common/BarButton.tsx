import {Pressable} from 'react-native';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
};

/** An icon above its label, for a row of actions. */
export default function BarButton({label, icon, onPress, disabled}: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-[52px] min-w-11 grow items-center justify-center gap-1 px-0.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
      <AppText variant="badge">{label}</AppText>
    </Pressable>
  );
}
