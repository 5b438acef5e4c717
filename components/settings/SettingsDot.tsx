import {View} from 'react-native';

import {useConflictedRecords} from '@/hooks/conflicts/useConflict';
import {useSyncStore} from '@/store/syncStore';

type Props = {
  /** Places the dot over the Settings icon. */
  className: string;
};

export default function SettingsDot({className}: Props) {
  const isPaused = useSyncStore(state => state.status.state === 'paused');
  const hasConflicts = Boolean(useConflictedRecords()?.length);
  if (!isPaused && !hasConflicts) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Settings needs attention"
      className={`pointer-events-none absolute h-3 w-3 rounded-full border-2 border-paper bg-accent ${className}`}
    />
  );
}
