import {useEffect} from 'react';
import {View} from 'react-native';

import {DOUBLE_TAP_RADIUS, useLastTapStore} from '@/store/lastTapStore';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Intercepts touches at the position of the last press, so that the second
 * tap of a double tap reaches nothing that has appeared there.
 */
export default function DoubleTapInterceptor() {
  const position = useLastTapStore(state => state.position);
  const setPosition = useLastTapStore(state => state.setPosition);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position, setPosition]);

  if (!position) return null;
  return (
    <View
      collapsable={false}
      className="absolute"
      style={{
        left: position.pageX - DOUBLE_TAP_RADIUS,
        top: position.pageY - DOUBLE_TAP_RADIUS,
        width: 2 * DOUBLE_TAP_RADIUS,
        height: 2 * DOUBLE_TAP_RADIUS,
      }}
    />
  );
}
