import type {ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

const PAGE_STYLE = {position: 'absolute', inset: 0} as const;

type Props = {
  pageIndex: number;
  offsetInPages: SharedValue<number>;
  children: ReactNode;
};

export default function PagerPage({pageIndex, offsetInPages, children}: Props) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${100 * (pageIndex - offsetInPages.get())}%`}],
  }));
  return (
    <Animated.View style={[PAGE_STYLE, positionStyle]}>
      {children}
    </Animated.View>
  );
}
