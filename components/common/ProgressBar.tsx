import {View} from 'react-native';

import type {Progress} from '@/utils/cancellation';

type Props = {label: string; progress: Progress};

export default function ProgressBar({label, progress}: Props) {
  const {completed, total} = progress;
  const percent = total === 0 ? 0 : Math.round((100 * completed) / total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-stone"
    >
      <View className="h-full bg-accent" style={{width: `${percent}%`}} />
    </View>
  );
}
