import type {Tone} from './AppText';
import Icon, {type IconName} from './Icon';
import Pressable from './Pressable';
import {getToggleProps} from './toggleProps';

type Props = {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  /** Omit for a button that is not a toggle. */
  selected?: boolean;
  disabled?: boolean;
  isRepeatable?: boolean;
  className?: string;
};

export default function IconButton({
  label,
  icon,
  onPress,
  tone,
  selected,
  disabled = false,
  isRepeatable,
  className = '',
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...getToggleProps(selected)}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
