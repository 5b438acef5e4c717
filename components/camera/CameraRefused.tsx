import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import IconButton from '@/components/common/IconButton';
import {useOpenSettings} from '@/hooks/camera/useOpenSettings';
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
      <IconButton
        label="Close"
        icon="close"
        onPress={onClose}
        className="mx-2.5 my-1.5"
      />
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
