import {router} from 'expo-router';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {formatCount, formatNumber} from '@/utils/format';

type Props = {itemCount: number};

export default function ToFileRow({itemCount}: Props) {
  return (
    <Pressable
      role="button"
      aria-label="To file"
      accessibilityHint={formatCount(itemCount, 'reference')}
      onPress={() => router.navigate('/to-file')}
      className="mx-5 mb-1.5 mt-2 min-h-[52px] flex-row items-center justify-between rounded-card bg-stone px-4 active:opacity-60"
    >
      <AppText variant="strong" tone="accent">
        To file
      </AppText>
      <AppText variant="mono" tone="soft">
        {formatNumber(itemCount)}
      </AppText>
    </Pressable>
  );
}
