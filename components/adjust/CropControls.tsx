import {View} from 'react-native';

import TextOption from '@/components/capture/TextOption';
import Button from '@/components/common/Button';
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
  const {isNarrow} = useWindowShape();
  const rotateProps = {
    label: 'Rotate',
    icon: 'refresh-outline',
    isRepeatable: true,
    onPress: () => onChange(rotateClockwise(edits)),
  } as const;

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
      {isNarrow ? (
        <IconButton {...rotateProps} />
      ) : (
        <Button {...rotateProps} variant="compact" />
      )}
    </View>
  );
}
