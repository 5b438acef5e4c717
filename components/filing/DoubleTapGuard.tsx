import {useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;

type Props = {children: ReactNode};

/**
 * Ignores touches just after mounting, so that the second half of a double
 * tap cannot press a button that has replaced the one it was aimed at.
 */
export default function DoubleTapGuard({children}: Props) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View pointerEvents={isEnabled ? 'auto' : 'none'}>{children}</View>;
}
