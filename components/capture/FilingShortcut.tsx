import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Thumbnail from '@/components/common/Thumbnail';
import {useFontScale} from '@/hooks/useFontScale';

// No wider than the label, so that two shortcuts share a row on a phone.
const MAX_DETAIL_WIDTH = 104;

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
  const fontScale = useFontScale();

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onPress()}
      className="min-h-[58px] shrink grow flex-row items-center gap-2 rounded-card border border-rule p-2 active:opacity-60"
    >
      <Thumbnail thumbName={thumbName} className="h-9 w-9 rounded-lg" />
      <View className="shrink">
        <AppText variant="note">{label}</AppText>
        <AppText
          variant="badge"
          tone="soft"
          numberOfLines={2}
          style={{maxWidth: MAX_DETAIL_WIDTH * fontScale}}
        >
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}
