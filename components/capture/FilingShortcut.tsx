import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import Thumbnail from '@/components/common/Thumbnail';
import {useFontScale} from '@/hooks/useFontScale';

// No wider than the label, so that two shortcuts share a row on a phone.
const MAX_DETAIL_WIDTH = 104;

type Props = {
  label: string;
  detail: string;
  workName?: string | null;
  thumbName: string | null;
  onPress: () => void;
};

/** Files a shot in one tap, by reference to the earlier shot that it shows. */
export default function FilingShortcut({
  label,
  detail,
  workName,
  thumbName,
  onPress,
}: Props) {
  const detailStyle = {maxWidth: MAX_DETAIL_WIDTH * useFontScale()};

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={workName ? `${detail}, ${workName}` : detail}
      onPress={onPress}
      className="min-h-[58px] shrink grow flex-row items-center gap-2 rounded-card border border-rule p-2 active:opacity-60"
    >
      <Thumbnail thumbName={thumbName} className="h-9 w-9 rounded-lg" />
      <View className="shrink">
        <AppText variant="note">{label}</AppText>
        <AppText
          variant="badge"
          tone="soft"
          numberOfLines={2}
          style={detailStyle}
        >
          {detail}
        </AppText>
        {Boolean(workName) && (
          <AppText variant="badge" numberOfLines={1} style={detailStyle}>
            {workName}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
