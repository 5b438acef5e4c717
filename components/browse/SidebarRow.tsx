import AppText from '@/components/common/AppText';
import Icon, {type IconName} from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Omit for a row that opens a screen and is not a tab. */
  isActive?: boolean;
};

export default function SidebarRow({label, icon, onPress, isActive}: Props) {
  const tone = isActive ? 'ink' : 'soft';
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'tab'}
      aria-selected={isActive}
      onPress={onPress}
      className={`ml-4 min-h-12 flex-row items-center gap-3 rounded-l-tab px-3.5 active:opacity-60 ${isActive ? 'bg-sheet' : 'bg-paper'}`}
    >
      <Icon name={icon} size={21} tone={tone} />
      <AppText
        variant={isActive ? 'strong' : 'body'}
        tone={tone}
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
