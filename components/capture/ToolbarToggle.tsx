import type {IconName} from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';

type Props = {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export default function ToolbarToggle({label, icon, isOn, onChange}: Props) {
  return (
    <IconButton
      label={label}
      icon={icon}
      tone={isOn ? 'accent' : 'white'}
      selected={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}
