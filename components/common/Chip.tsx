import {View} from 'react-native';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Pressable from './Pressable';
import {getToggleProps} from './toggleProps';

type Props = {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** A count after the label. */
  detail?: string;
  /** Omit for a chip that is an action. "mixed" is for a partial selection. */
  selected?: boolean | 'mixed';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibleName?: string;
  numberOfLines?: number;
};

export default function Chip({
  label,
  onPress,
  onLongPress,
  detail,
  selected,
  icon,
  trailingIcon,
  accessibleName,
  numberOfLines = 2,
}: Props) {
  const tone = selected === true ? 'paper' : 'ink';
  const fill = selected === true ? 'bg-ink' : 'bg-stone';
  const border = selected === 'mixed' ? 'border-ink' : 'border-transparent';
  const leadingIcon = selected === 'mixed' ? 'remove' : icon;

  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? (detail === undefined ? undefined : label)}
      accessibilityHint={detail}
      {...getToggleProps(selected)}
      onPress={onPress}
      onLongPress={onLongPress}
      // The padding makes a 44 pt target round the 36 pt pill.
      className="max-w-full shrink py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1 ${fill} ${border}`}
      >
        {leadingIcon && <Icon name={leadingIcon} size={15} tone={tone} />}
        <AppText
          variant="control"
          tone={tone}
          numberOfLines={numberOfLines}
          className="shrink"
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="mono" tone={selected === true ? 'paper' : 'soft'}>
            {detail}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Pressable>
  );
}
