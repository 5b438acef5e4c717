import {useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';

import {useScrollToView} from '@/hooks/filing/useScrollToView';

type Props = {enabled?: boolean; children: ReactNode};

/** Scrolls itself into view when it mounts. */
export default function ScrollTarget({enabled = true, children}: Props) {
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();

  useEffect(() => {
    if (!enabled) return;
    // The native scroll view learns its new content size in the next frame.
    const frame = requestAnimationFrame(() => {
      if (viewRef.current) scrollToView(viewRef.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [enabled, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
