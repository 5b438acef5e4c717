import {router} from 'expo-router';
import {ScrollView, View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import Wordmark from '@/components/common/Wordmark';
import SettingsDot from '@/components/settings/SettingsDot';
import type {ModeTabsProps} from '@/hooks/browse/useBrowseModes';

import AddButtons from './AddButtons';
import SidebarRow from './SidebarRow';

type Props = ModeTabsProps & {showsAddButtons: boolean};

export default function Sidebar({
  modes,
  activeMode,
  onSelectMode,
  showsAddButtons,
}: Props) {
  return (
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
              isActive={mode === activeMode}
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
      </ScrollView>
      {showsAddButtons && (
        <View className="gap-2 px-4 pb-5 pt-2">
          <AddButtons />
        </View>
      )}
    </SafeView>
  );
}
