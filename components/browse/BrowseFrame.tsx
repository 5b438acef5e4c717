import {Redirect} from 'expo-router';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import BarTextScope from '@/components/common/BarTextScope';
import SafeView from '@/components/common/SafeView';
import ToastSlot from '@/components/common/ToastSlot';
import SelectionBar from '@/components/selection/SelectionBar';
import SyncReminder from '@/components/sync/SyncReminder';
import {useBrowseModes} from '@/hooks/browse/useBrowseModes';
import {useArchiveItemCount} from '@/hooks/browse/useGridResults';
import {usePreloadedRoots} from '@/hooks/browse/useReferenceTree';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useWindowShape} from '@/hooks/useWindowShape';
import {useSelectionStore} from '@/store/selectionStore';

import AddButtons from './AddButtons';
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
  usePreloadedRoots();
  const isTablet = useIsTablet();
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const itemCount = useArchiveItemCount() ?? 0;
  // The first-launch screen has its own Capture and Import.
  const showsAddButtons = itemCount > 0 || !isTimeActive;
  const {isLandscape, isShort} = useWindowShape();
  // A phone on its side has no height for a footer.
  const hasButtonsInTabs = isLandscape && isShort;
  const hasFooter =
    !isSelecting && !isTablet && !hasButtonsInTabs && showsAddButtons;

  return (
    <SafeView edges={['left', 'right']} className="flex-1 flex-row bg-paper">
      {isActiveModeDisabled && <Redirect href="/" />}
      {isTablet && <Sidebar {...tabs} showsAddButtons={showsAddButtons} />}
      <View className="flex-1 bg-sheet">
        <BarTextScope>
          <BrowseTopBar hasFooter={hasFooter} onStartSelecting={showTime} />
          {!isTablet && (
            <FolderTabs {...tabs}>
              {hasButtonsInTabs && !isSelecting && showsAddButtons && (
                <AddButtons />
              )}
            </FolderTabs>
          )}
        </BarTextScope>
        <View className="flex-1">{children}</View>
        {(isSelecting || hasFooter) && <ToastSlot />}
        {isSelecting ? <SelectionBar /> : <SyncReminder />}
        {hasFooter && (
          <BarTextScope>
            <BrowseFooter />
          </BarTextScope>
        )}
      </View>
    </SafeView>
  );
}
