import {Slot} from 'expo-router';

import BrowseFrame from '@/components/browse/BrowseFrame';
import ScreenFocusProvider from '@/components/browse/ScreenFocusProvider';

export default function BrowseLayout() {
  return (
    <ScreenFocusProvider>
      <BrowseFrame>
        <Slot />
      </BrowseFrame>
    </ScreenFocusProvider>
  );
}
