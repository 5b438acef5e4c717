import {useRef, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';

type Props = {className?: string; children: ReactNode};

/**
 * Ends above Android's keyboard, which does not resize an edge-to-edge window.
 * For iOS, the scroll view inside sets `automaticallyAdjustKeyboardInsets`.
 */
export default function KeyboardSafeView({
  className = 'flex-1',
  children,
}: Props) {
  const containerRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  if (Platform.OS !== 'android') {
    return <View className={className}>{children}</View>;
  }

  // `KeyboardAvoidingView` knows only its position within its parent.
  function measureTopOffset() {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setTopOffset(pageY),
    );
  }

  return (
    <View ref={containerRef} className={className} onLayout={measureTopOffset}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        className="flex-1"
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
