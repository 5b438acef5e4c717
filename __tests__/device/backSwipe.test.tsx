import {renderRouter, screen} from 'expo-router/testing-library';
import {ScreenStackItem} from 'react-native-screens';

import AppLayout from '@/app/_layout';

jest.mock('@/components/import/ImportHost', () => () => null);
jest.mock('@/components/shell/BackgroundTasks', () => () => null);

test('the back swipe starts only at the edge of a screen', () => {
  renderRouter({_layout: AppLayout, index: () => null});
  const {props} = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(props.fullScreenSwipeEnabled).toBe(false);
});
