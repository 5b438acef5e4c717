import {router, useIsFocused, usePathname} from 'expo-router';
import {useState} from 'react';

import {useBackButton} from '@/hooks/useBackButton';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useSelectionStore} from '@/store/selectionStore';

const BROWSE_MODES = [
  {label: 'Time', href: '/', icon: 'time-outline', field: null},
  {
    label: 'Reference',
    href: '/reference',
    icon: 'pricetags-outline',
    field: null,
  },
  {
    label: 'Project',
    href: '/project',
    icon: 'folder-outline',
    field: 'project',
  },
  {label: 'Place', href: '/place', icon: 'map-outline', field: 'place'},
] as const;

const [TIME_MODE, REFERENCE_MODE, PROJECT_MODE, PLACE_MODE] = BROWSE_MODES;

type BrowseMode = (typeof BROWSE_MODES)[number];

export type ModeTabsProps = {
  modes: BrowseMode[];
  activeMode: BrowseMode;
  onSelectMode: (mode: BrowseMode) => void;
};

function useEnabledModes(): BrowseMode[] {
  const {isLoaded, isFieldEnabled} = useEnabledFields();
  // Until the switches load every mode shows, so the tabs do not shift at launch.
  return BROWSE_MODES.filter(
    ({field}) => !field || !isLoaded || isFieldEnabled(field),
  );
}

function getScopeMode(scope: ItemQuery): BrowseMode {
  if (scope.projectId) return PROJECT_MODE;
  const isPlace = scope.placeName ?? scope.areas ?? scope.withoutLocation;
  return isPlace ? PLACE_MODE : REFERENCE_MODE;
}

/** The sidebar's tabs beside a collection. Each one returns to Browse. */
export function useCollectionTabs(scope: ItemQuery): ModeTabsProps {
  return {
    modes: useEnabledModes(),
    activeMode: getScopeMode(scope),
    onSelectMode(mode) {
      if (router.canDismiss()) router.dismissAll();
      router.replace(mode.href);
    },
  };
}

export function useBrowseModes() {
  const isFocused = useIsFocused();
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const modes = useEnabledModes();

  // The pathname is the top screen's, so a covered Browse keeps its last mode.
  const pathname = usePathname();
  const [activeMode, setActiveMode] = useState<BrowseMode>(TIME_MODE);
  const routeMode = BROWSE_MODES.find(({href}) => href === pathname);
  if (routeMode && routeMode !== activeMode) setActiveMode(routeMode);

  function onSelectMode(mode: BrowseMode) {
    if (mode !== activeMode) router.replace(mode.href);
  }

  const isTimeActive = activeMode === TIME_MODE;
  useBackButton(
    () => onSelectMode(TIME_MODE),
    isFocused && !isTimeActive && !isSelecting,
  );

  return {
    tabs: {modes, activeMode, onSelectMode} satisfies ModeTabsProps,
    isTimeActive,
    isActiveModeDisabled: !modes.includes(activeMode),
    showTime: () => onSelectMode(TIME_MODE),
  };
}
