import {router} from 'expo-router';
import {ScrollView, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import BlankTiles from '@/components/grid/BlankTiles';
import {useWindowShape} from '@/hooks/useWindowShape';
import {useImportStore} from '@/store/importStore';

export default function FirstLaunch() {
  const openSourceSheet = useImportStore(state => state.openSourceSheet);
  const {isNarrow} = useWindowShape();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      {/* The tiles take only spare height, so the buttons stay on screen. */}
      <View className="max-h-[360px] grow">
        {!isNarrow && <BlankTiles className="absolute inset-0 pt-4" />}
      </View>
      <View className="w-full max-w-[440px] gap-3 self-center px-6 pb-3 pt-5">
        <AppText role="heading" variant="title">
          {'Your archive\nstarts here'}
        </AppText>
        <AppText tone="soft" className="mb-3">
          One tap to shoot, two to file. It stays on your devices and in your
          own cloud folder.
        </AppText>
        <Button
          label="Capture your first reference"
          icon="camera-outline"
          onPress={() => router.navigate('/capture')}
        />
        <Button label="Import" variant="secondary" onPress={openSourceSheet} />
        <Button
          label="Restore my archive"
          variant="link"
          onPress={() => router.navigate('/restore')}
          className="-mt-1"
        />
      </View>
      <SafeView edges={['bottom']} />
    </ScrollView>
  );
}
