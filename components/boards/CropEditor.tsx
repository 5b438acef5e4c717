import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import {useCropDrag} from '@/hooks/boards/useCropDrag';
import {useFittedSize} from '@/hooks/capture/useFittedSize';
import type {PlacedPicture, Plate} from '@/services/boards/layout/page';

import PreviewPicture from './PreviewPicture';

const WHOLE = {x: 0, y: 0, width: 1, height: 1};
const STEP_BUTTONS = {
  x: [
    {label: 'Move crop left', icon: 'chevron-back', direction: -1},
    {label: 'Move crop right', icon: 'chevron-forward', direction: 1},
  ],
  y: [
    {label: 'Move crop up', icon: 'chevron-up', direction: -1},
    {label: 'Move crop down', icon: 'chevron-down', direction: 1},
  ],
} as const;

type Props = {
  picture: PlacedPicture;
  onChange: (position: Plate['cropPosition']) => void;
};

/** The whole picture, with the parts that its plate crops off faded. */
export default function CropEditor({picture, onChange}: Props) {
  const {plate} = picture;
  const {size, onLayout} = useFittedSize(plate.aspect);
  const {axis, isCropped, lostFraction, position, gesture, stepPosition} =
    useCropDrag(picture, size, onChange);

  return (
    <View>
      <View
        className="h-60 items-center justify-center overflow-hidden"
        onLayout={onLayout}
      >
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label="Crop"
            collapsable={false}
            style={size}
          >
            <PreviewPicture
              picture={{plate, crop: WHOLE, frame: {...WHOLE, ...size}}}
              scale={1}
            />
            <View
              className={`absolute inset-0 ${axis === 'x' ? 'flex-row' : 'flex-col'}`}
            >
              <View
                className="bg-paper opacity-70"
                style={{flexGrow: lostFraction * position}}
              />
              <View style={{flexGrow: 1 - lostFraction}} />
              <View
                className="bg-paper opacity-70"
                style={{flexGrow: lostFraction * (1 - position)}}
              />
            </View>
          </View>
        </GestureDetector>
      </View>
      <View className="min-h-11 flex-row items-center">
        <AppText variant="note" tone="soft" className="flex-1">
          {isCropped
            ? 'Drag to choose what shows.'
            : 'The whole picture shows.'}
        </AppText>
        {isCropped &&
          STEP_BUTTONS[axis].map(({label, icon, direction}) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              isRepeatable
              tone="soft"
              onPress={() => stepPosition(direction)}
            />
          ))}
      </View>
    </View>
  );
}
