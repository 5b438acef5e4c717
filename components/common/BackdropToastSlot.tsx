import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ToastOutlet from './ToastOutlet';

/** What a sheet or dialog always leaves free: enough for a one-line toast. */
export const TOAST_SLOT_HEIGHT = 60;

type Props = {
  /** Gets the height that the toast needs beyond `TOAST_SLOT_HEIGHT`. */
  onOverflow: (height: number) => void;
};

/** Shows the toast on the backdrop, above a sheet or dialog. */
export default function BackdropToastSlot({onOverflow}: Props) {
  const {top} = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0"
      style={{top}}
      onLayout={({nativeEvent: {layout}}) =>
        onOverflow(Math.max(0, layout.height - TOAST_SLOT_HEIGHT))
      }
    >
      <ToastOutlet />
    </View>
  );
}
