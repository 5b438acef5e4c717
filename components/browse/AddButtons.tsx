import {router} from 'expo-router';

import Button from '@/components/common/Button';
import {useWindowShape} from '@/hooks/useWindowShape';
import {useImportStore} from '@/store/importStore';

export default function AddButtons() {
  const openSourceSheet = useImportStore(state => state.openSourceSheet);
  const {isNarrow} = useWindowShape();

  return (
    <>
      <Button label="Import" variant="compact" onPress={openSourceSheet} />
      <Button
        label="Capture"
        icon={isNarrow ? undefined : 'camera-outline'}
        onPress={() => router.navigate('/capture')}
      />
    </>
  );
}
