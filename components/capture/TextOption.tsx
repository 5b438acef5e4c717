import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {getToggleProps} from '@/components/common/toggleProps';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  selectedTone?: 'accent' | 'white';
  disabled?: boolean;
};

/** One of a row of choices that are shown as plain words. */
export default function TextOption({
  label,
  selected,
  onPress,
  selectedTone = 'accent',
  disabled,
}: Props) {
  return (
    <Pressable
      role="button"
      {...getToggleProps(selected)}
      disabled={disabled}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-60"
    >
      <AppText
        variant={selected ? 'control' : 'note'}
        tone={selected ? selectedTone : 'soft'}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
