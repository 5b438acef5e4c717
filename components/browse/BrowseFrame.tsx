import {Redirect} from 'expo-router';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import SelectionBar from '@/components/selection/SelectionBar';
import SyncReminder from '@/components/sync/SyncReminder';
import {useBrowseModes} from '@/hooks/browse/useBrowseModes';
import {useArchiveItemCount} from '@/hooks/browse/useGridResults';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useSelectionStore} from '@/store/selectionStore';

import BrowseFooter from './BrowseFooter';
import BrowseTopBar from './BrowseTopBar';
import FolderTabs from './FolderTabs';
import Sidebar from './Sidebar';

type Props = {children: ReactNode};

/**
 * Header, tabs and footer on a phone, and a sidebar on a tablet. `children`
 * has one position in both, so resizing the window does not remount it.
 */
export default function BrowseFrame({children}: Props) {
  const {tabs, isTimeActive, isActiveModeDisabled, showTime} = useBrowseModes();
  const isTablet = useIsTablet();
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const itemCount = useArchiveItemCount() ?? 0;
  // The first-launch screen has its own Capture and Import.
  const showsAddButtons = itemCount > 0 || !isTimeActive;

  return (
    <SafeView edges={['left', 'right']} className="flex-1 flex-row bg-paper">
      {isActiveModeDisabled && <Redirect href="/" />}
      {isTablet && <Sidebar {...tabs} showsAddButtons={showsAddButtons} />}
      <View className="flex-1 bg-sheet">
        <BrowseTopBar onStartSelecting={showTime} />
        {!isTablet && <FolderTabs {...tabs} />}
        <View className="flex-1">{children}</View>
        {isSelecting ? <SelectionBar /> : <SyncReminder />}
        {!isSelecting && !isTablet && showsAddButtons && (
          <BrowseFooter itemCount={itemCount} />
        )}
      </View>
    </SafeView>
  );
}
