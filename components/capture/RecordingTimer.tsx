import {useEffect, useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {formatDuration} from '@/utils/format';

const UPDATE_INTERVAL_MS = 250;

/** Counts from when it was mounted. */
export default function RecordingTimer() {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const startMs = Date.now();
    const timer = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startMs) / 1000)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View
      role="timer"
      className="flex-row items-center gap-2 self-center rounded-full bg-stone px-3 py-1"
    >
      <View className="h-2 w-2 rounded-full bg-red-500" />
      <AppText variant="mono" tone="white">
        {formatDuration(elapsedSec)}
      </AppText>
    </View>
  );
}
