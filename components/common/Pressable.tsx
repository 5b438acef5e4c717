import type {ComponentProps} from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
} from 'react-native';

import {useLastTapStore} from '@/store/lastTapStore';

type Props = Omit<ComponentProps<typeof NativePressable>, 'onPress'> & {
  onPress?: () => void;
  /** Every press counts, however quick: for Next, a stepper or a burst. */
  isRepeatable?: boolean;
};

/** The base of every control. A double tap on it counts as one press. */
export default function Pressable({onPress, isRepeatable, ...props}: Props) {
  function handlePress(event?: GestureResponderEvent) {
    const {pageX = 0, pageY = 0} = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no position.
    if (pageX === 0 && pageY === 0) return onPress?.();

    const {isSecondTap, setPosition} = useLastTapStore.getState();
    // During a slow render, a touch gets here before `DoubleTapInterceptor` mounts.
    if (isSecondTap({pageX, pageY})) return;
    setPosition(isRepeatable ? null : {pageX, pageY});
    onPress?.();
  }

  return <NativePressable {...props} onPress={handlePress} />;
}
