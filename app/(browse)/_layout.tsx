import {Slot} from 'expo-router';
import {View} from 'react-native';

import BrowseHeader from '@/components/browse/BrowseHeader';
import SafeView from '@/components/common/SafeView';

export default function BrowseLayout() {
  return (
    <SafeView className="flex-1 bg-paper">
      <BrowseHeader />
      <View className="flex-1 bg-sheet">
        <Slot />
      </View>
    </SafeView>
  );
}
