import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import ScreenHeader from '@/components/common/ScreenHeader';
import {useOpenSettings} from '@/hooks/capture/useOpenSettings';
import {useImportStore} from '@/store/importStore';

import DarkScreen from './DarkScreen';

type Props = {onClose: () => void};

export default function CameraRefused({onClose}: Props) {
  const openSettings = useOpenSettings();
  const openSourceSheet = useImportStore(state => state.openSourceSheet);

  function startImport() {
    onClose();
    openSourceSheet();
  }

  return (
    <DarkScreen>
      <ScreenHeader onClose={onClose} />
      <EmptyState
        icon="camera-outline"
        title="Camera access is off"
        message="Allow Spolia to use the camera in Settings, or import photos you already have."
      >
        <Button label="Open Settings" onPress={openSettings} />
        <Button label="Import" variant="secondary" onPress={startImport} />
      </EmptyState>
    </DarkScreen>
  );
}
