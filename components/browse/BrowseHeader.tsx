import {router} from 'expo-router';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Pressable from '@/components/common/Pressable';
import Wordmark from '@/components/common/Wordmark';
import SettingsDot from '@/components/settings/SettingsDot';

/** The phone's top row. A tablet has these in its sidebar. */
export default function BrowseHeader() {
  return (
    <View className="grow flex-row items-center gap-1 pl-5 pr-2.5">
      <View className="grow">
        <Wordmark />
      </View>
      <Pressable
        role="button"
        onPress={() => router.navigate('/boards')}
        className="min-h-11 flex-row items-center gap-2 px-2 active:opacity-60"
      >
        <Icon name="albums-outline" size={20} />
        <AppText variant="strong">Boards</AppText>
      </Pressable>
      <View>
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => router.navigate('/settings')}
        />
        <SettingsDot className="right-2 top-2" />
      </View>
    </View>
  );
}
