import {useCallback, useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import KeyboardSafeView from '@/components/common/KeyboardSafeView';
import SafeView from '@/components/common/SafeView';
import {ScrollToViewContext} from '@/hooks/filing/useScrollToView';

// Leaves the field or label above the target in view.
const TARGET_TOP_MARGIN = 120;

type Props = {className: string; children: ReactNode};

/** Keeps its fields above the keyboard. */
export default function FormScrollView({className, children}: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({y: Math.max(0, y - TARGET_TOP_MARGIN)}),
    );
  }, []);

  return (
    <KeyboardSafeView className={className}>
      <ScrollView
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false}>
          <ScrollToViewContext value={scrollToView}>
            {children}
          </ScrollToViewContext>
          <SafeView edges={['bottom']} />
        </View>
      </ScrollView>
    </KeyboardSafeView>
  );
}
