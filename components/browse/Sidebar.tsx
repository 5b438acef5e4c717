import {router} from 'expo-router';
import {ScrollView, View} from 'react-native';

import BarTextScope from '@/components/common/BarTextScope';
import SafeView from '@/components/common/SafeView';
import Wordmark from '@/components/common/Wordmark';
import SavedSearchList from '@/components/search/SavedSearchList';
import SettingsDot from '@/components/settings/SettingsDot';
import type {ModeTabsProps} from '@/hooks/browse/useBrowseModes';

import AddButtons from './AddButtons';
import SidebarRow from './SidebarRow';

type Props = ModeTabsProps & {
  showsAddButtons: boolean;
  /** The open saved search, which is marked in place of `activeMode`. */
  activeSearchId?: string;
};

export default function Sidebar({
  modes,
  activeMode,
  onSelectMode,
  showsAddButtons,
  activeSearchId,
}: Props) {
  return (
    <BarTextScope>
      <SafeView edges={['top', 'bottom']} className="w-[230px]">
        <ScrollView alwaysBounceVertical={false}>
          <View className="my-5 min-h-11 justify-center px-[30px]">
            <Wordmark />
          </View>
          <View role="tablist">
            {modes.map(mode => (
              <SidebarRow
                key={mode.label}
                label={mode.label}
                icon={mode.icon}
                isActive={mode === activeMode && !activeSearchId}
                onPress={() => onSelectMode(mode)}
              />
            ))}
          </View>
          <View className="mx-[30px] my-3 h-px bg-rule" />
          <SidebarRow
            label="Boards"
            icon="albums-outline"
            onPress={() => router.navigate('/boards')}
          />
          <View>
            <SidebarRow
              label="Settings"
              icon="settings-outline"
              onPress={() => router.navigate('/settings')}
            />
            <SettingsDot className="left-[43px] top-2.5" />
          </View>
          <SavedSearchList activeId={activeSearchId} className="ml-4 mt-5" />
        </ScrollView>
        {showsAddButtons && (
          <View className="gap-2 px-4 pb-5 pt-2">
            <AddButtons />
          </View>
        )}
      </SafeView>
    </BarTextScope>
  );
}
