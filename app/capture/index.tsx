import {View} from 'react-native';

import QuickFileSheet from '@/components/camera/QuickFileSheet';
import IconButton from '@/components/common/IconButton';
import SafeView from '@/components/common/SafeView';
import {useCapture} from '@/hooks/camera/useCapture';
import {showError} from '@/hooks/feedback';
import {navigateBack} from '@/hooks/navigation';

export default function CaptureRoute() {
  const {CameraPreview, cameraRef, ...capture} = useCapture();
  return (
    <SafeView className="flex-1 bg-black">
      <IconButton
        label="Close"
        icon="close"
        tone="white"
        onPress={navigateBack}
      />
      <View className="aspect-[3/4] shrink">
        <CameraPreview
          ref={cameraRef}
          onReady={capture.markReady}
          onError={error => showError('The camera did not start', error)}
        />
      </View>
      <IconButton
        label="Shutter"
        icon="ellipse"
        tone="white"
        disabled={!capture.isReady}
        onPress={capture.takePhoto}
        className="self-center"
      />
      {capture.itemId !== null && (
        <QuickFileSheet
          onFile={capture.fileItem}
          onClose={capture.closeSheet}
        />
      )}
    </SafeView>
  );
}
