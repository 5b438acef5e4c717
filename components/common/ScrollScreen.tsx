import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import AppText from './AppText';
import KeyboardSafeView from './KeyboardSafeView';
import SafeView from './SafeView';
import ScreenHeader from './ScreenHeader';

type Props = {title: string; children: ReactNode};

/** A page with Back, a large title and one scrolling column. */
export default function ScrollScreen({title, children}: Props) {
  return (
    <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
      <ScreenHeader />
      <KeyboardSafeView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          <View className="w-full max-w-[680px] gap-4 self-center px-5 pb-4">
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            {children}
            <SafeView edges={['bottom']} />
          </View>
        </ScrollView>
      </KeyboardSafeView>
    </SafeView>
  );
}
