import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Thumbnail from '@/components/common/Thumbnail';

type Props = {
  label: string;
  detail: string;
  thumbName: string | null;
  onPress: () => void;
};

/** Files a shot in one tap, by reference to the earlier shot that it shows. */
export default function FilingShortcut({
  label,
  detail,
  thumbName,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onPress()}
      className="min-h-[58px] grow basis-40 flex-row items-center gap-2 rounded-card border border-rule py-2 pl-2 active:opacity-60"
    >
      <Thumbnail thumbName={thumbName} className="h-9 w-9 rounded-lg" />
      <View className="flex-1">
        <AppText variant="note">{label}</AppText>
        <AppText variant="badge" tone="soft" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}
