import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, Text, View} from 'react-native';

import KeyboardSafeView from '@/components/common/KeyboardSafeView';

const TOP_OFFSET = 300;
const LAYOUT = {x: 0, y: 0, width: 400, height: 500};
const KEYBOARD = {screenX: 0, screenY: 550, width: 400, height: 250};

test('a pane below a header ends at the top of Android’s keyboard', async () => {
  jest
    .mocked(View.prototype.measure)
    .mockImplementation(callback => callback(0, 0, 400, 500, 0, TOP_OFFSET));
  render(
    <KeyboardSafeView>
      <Text>Field</Text>
    </KeyboardSafeView>,
  );
  const event = {nativeEvent: {layout: LAYOUT}, persist: () => {}};

  await act(async () => {
    fireEvent(screen.root, 'layout', event);
    fireEvent(screen.getByText('Field'), 'layout', event);
  });
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: KEYBOARD}),
  );

  const isPadded = JSON.stringify(screen.toJSON()).includes(
    '"paddingBottom":250',
  );
  expect(isPadded).toBe(Platform.OS === 'android');
});
