import {useIsFocused} from 'expo-router';
import type {ReactNode} from 'react';

import {ScreenFocusContext} from '@/hooks/browse/useBrowseQuery';

type Props = {children: ReactNode};

/** Pauses the browse queries inside it while its screen is covered. */
export default function ScreenFocusProvider({children}: Props) {
  const isFocused = useIsFocused();
  return <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>;
}
