import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import {useOpenSettings} from '@/hooks/capture/useOpenSettings';

type Props = {message: string};

export default function LibraryAccessNote({message}: Props) {
  const openSettings = useOpenSettings();
  return (
    <View className="items-center px-5 pt-3">
      <AppText variant="note" tone="soft" className="text-center">
        {message}
      </AppText>
      <Button label="Open Settings" variant="link" onPress={openSettings} />
    </View>
  );
}
