import {View} from 'react-native';

import TextOption from '@/components/capture/TextOption';
import Chip from '@/components/common/Chip';
import IconButton from '@/components/common/IconButton';
import {ASPECTS} from '@/constants/aspects';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {Size} from '@/services/capabilities/media';
import {
  getCropAspect,
  rotateClockwise,
  setCropAspect,
} from '@/services/pictures/edits';
import type {Edits} from '@/services/records/records';

type Props = {source: Size; edits: Edits; onChange: (edits: Edits) => void};

export default function CropControls({source, edits, onChange}: Props) {
  const selectedAspect = getCropAspect(source, edits);
  const RotateButton = useWindowShape().isNarrow ? IconButton : Chip;
  return (
    <View
      role="group"
      aria-label="Crop"
      className="flex-row flex-wrap items-center justify-between px-3.5"
    >
      <TextOption
        label="Full"
        selected={edits.crop === null}
        onPress={() => onChange(setCropAspect(source, edits, null))}
      />
      {ASPECTS.map(aspect => (
        <TextOption
          key={aspect}
          label={aspect}
          selected={aspect === selectedAspect}
          onPress={() => onChange(setCropAspect(source, edits, aspect))}
        />
      ))}
      <RotateButton
        label="Rotate"
        icon="refresh-outline"
        onPress={() => onChange(rotateClockwise(source, edits))}
      />
    </View>
  );
}
