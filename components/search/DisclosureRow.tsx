import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';

type Props = {
  label: string;
  /** The selected choices that it holds. */
  choices: {label: string}[];
  isOpen: boolean;
  onPress: () => void;
};

export default function DisclosureRow({
  label,
  choices,
  isOpen,
  onPress,
}: Props) {
  const summary = choices.map(choice => choice.label).join(', ');
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isOpen}
      accessibilityHint={summary}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 active:opacity-60"
    >
      <AppText className="shrink">{label}</AppText>
      <AppText tone="soft" numberOfLines={1} className="flex-1 text-right">
        {summary}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
    </Pressable>
  );
}
