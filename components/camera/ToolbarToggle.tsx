import {Pressable} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import {getToggleProps} from '@/components/common/toggleProps';

type Props = {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export default function ToolbarToggle({label, icon, isOn, onChange}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...getToggleProps(isOn)}
      onPress={() => onChange(!isOn)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon name={icon} tone={isOn ? 'accent' : 'white'} />
    </Pressable>
  );
}
