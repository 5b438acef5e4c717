import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ToastOutlet from './ToastOutlet';

/** Shows the toast on the backdrop, above a sheet or dialog. */
export default function BackdropToastSlot() {
  const {top} = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={{top}}>
      <ToastOutlet />
    </View>
  );
}
