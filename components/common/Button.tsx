import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Pressable from './Pressable';

const VARIANTS = {
  primary: {classes: 'min-h-[52px] bg-ink px-5', tone: 'paper'},
  danger: {classes: 'min-h-[52px] bg-accent px-5', tone: 'paper'},
  secondary: {classes: 'min-h-[52px] bg-stone px-5', tone: 'ink'},
  compact: {classes: 'min-h-11 bg-stone px-5', tone: 'ink'},
  link: {classes: 'min-h-11 min-w-11 px-2', tone: 'accent'},
  plain: {classes: 'min-h-11 min-w-11 px-2', tone: 'soft'},
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isRepeatable?: boolean;
  className?: string;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isRepeatable,
  className = '',
}: Props) {
  const {classes, tone} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-60 ${classes} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
