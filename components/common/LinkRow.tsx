import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Pressable from './Pressable';
import RowText from './RowText';

type Props = {
  label: string;
  onPress: () => void;
  description?: string;
  /** A count or short value before the icon. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
};

export default function LinkRow({
  label,
  onPress,
  description,
  detail,
  icon = 'chevron-forward',
  disabled = false,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description ?? detail}
      disabled={disabled}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 py-2.5 active:opacity-60"
    >
      <RowText label={label} description={description} />
      {detail !== undefined && (
        <AppText variant="mono" tone="soft">
          {detail}
        </AppText>
      )}
      {!disabled && <Icon name={icon} size={16} />}
    </Pressable>
  );
}
