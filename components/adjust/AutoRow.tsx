import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import type {AutoOutcome} from '@/services/straighten/autoEdits';

const STATUSES = {
  idle: {text: 'Makes walls upright', tone: 'soft'},
  running: {text: 'Finding the verticals', tone: 'soft'},
  straightened: {text: 'Straightened', tone: 'soft'},
  alreadyStraight: {text: 'The original is already straight', tone: 'soft'},
  noVerticals: {
    text: 'No clear verticals found. Nothing was changed.',
    tone: 'accent',
  },
  tooSteep: {
    text: 'This view is too steep. Nothing was changed.',
    tone: 'accent',
  },
} as const;

type Props = {
  outcome: AutoOutcome | null;
  isRunning: boolean;
  onPress: () => void;
};

export default function AutoRow({outcome, isRunning, onPress}: Props) {
  const {text, tone} = STATUSES[isRunning ? 'running' : (outcome ?? 'idle')];
  return (
    <View className="flex-row items-center gap-3 px-5 pb-2">
      <Button
        label="Auto"
        icon="color-wand-outline"
        variant="compact"
        disabled={isRunning}
        onPress={onPress}
      />
      <AppText
        role="status"
        aria-live="polite"
        variant="note"
        tone={tone}
        className="flex-1"
      >
        {text}
      </AppText>
    </View>
  );
}
