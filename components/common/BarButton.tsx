import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Pressable from './Pressable';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  isRepeatable?: boolean;
};

/** An icon above its label, for a row of actions. */
export default function BarButton({
  label,
  icon,
  onPress,
  disabled,
  isRepeatable,
}: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`min-h-[52px] min-w-11 grow items-center justify-center gap-1 px-0.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
      <AppText variant="badge">{label}</AppText>
    </Pressable>
  );
}
