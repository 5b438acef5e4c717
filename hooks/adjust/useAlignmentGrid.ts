import {useEffect, useState} from 'react';

// Long enough to judge a step made with a button.
const HIDE_DELAY_MS = 1200;

/** The grid shows while a slider is held, and briefly after any change. */
export function useAlignmentGrid() {
  const [isSliding, setIsSliding] = useState(false);
  const [recentChangeCount, setRecentChangeCount] = useState(0);

  useEffect(() => {
    if (recentChangeCount === 0) return;
    const timer = setTimeout(() => setRecentChangeCount(0), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recentChangeCount]);

  return {
    isGridShown: isSliding || recentChangeCount > 0,
    setIsSliding,
    showGrid: () => setRecentChangeCount(count => count + 1),
  };
}
