import {router} from 'expo-router';

import Button from '@/components/common/Button';
import {useImportStore} from '@/store/importStore';

export default function AddButtons() {
  const openSourceSheet = useImportStore(state => state.openSourceSheet);
  return (
    <>
      <Button label="Import" variant="compact" onPress={openSourceSheet} />
      <Button
        label="Capture"
        icon="camera-outline"
        onPress={() => router.navigate('/capture')}
      />
    </>
  );
}
