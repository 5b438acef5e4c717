import {Image} from 'expo-image';
import {View} from 'react-native';

import CropMask from '@/components/capture/CropMask';
import ThirdsGrid from '@/components/capture/ThirdsGrid';
import {useRenderedPreview} from '@/hooks/adjust/useRenderedPreview';
import {useFittedSize} from '@/hooks/capture/useFittedSize';
import type {ImageFile, Rect} from '@/services/capabilities/media';
import {FULL_CROP} from '@/services/pictures/crop';
import type {Edits} from '@/services/records/records';

import AlignmentGrid from './AlignmentGrid';
import BusyCover from './BusyCover';
import CropHandles from './CropHandles';
import PreviewError from './PreviewError';

type Props = {
  source: ImageFile;
  look: string | null;
  edits: Edits;
  isGridShown: boolean;
  onCropChange: (crop: Rect) => void;
};

export default function AdjustPreview({
  source,
  look,
  edits,
  isGridShown,
  onCropChange,
}: Props) {
  const {preview, error, retryPreview} = useRenderedPreview(
    source,
    look,
    edits,
  );
  const {width, height} = preview ?? source;
  const {size, onLayout} = useFittedSize(width / height);
  const crop = edits.crop ?? FULL_CROP;

  if (error) return <PreviewError error={error} onRetry={retryPreview} />;
  return (
    <View onLayout={onLayout} className="m-5 flex-1">
      <View className="absolute inset-0 items-center justify-center">
        {preview ? (
          <View style={size}>
            <Image
              accessibilityLabel="Preview"
              source={preview.uri}
              cachePolicy="none"
              contentFit="fill"
              style={size}
            />
            {isGridShown && <AlignmentGrid size={size} />}
            <CropMask size={size} crop={crop}>
              {!isGridShown && <ThirdsGrid />}
            </CropMask>
            <CropHandles size={size} crop={crop} onChange={onCropChange} />
          </View>
        ) : (
          <BusyCover label="Opening" />
        )}
      </View>
    </View>
  );
}
