import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets, type Edge} from 'react-native-safe-area-context';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

type Props = {
  edges?: Edge[];
  /** Must not set padding, which the insets replace. */
  className?: string;
  children?: ReactNode;
};

/** Keeps its children clear of the status bar, notch and home bar. */
export default function SafeView({
  edges = ALL_EDGES,
  className,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge) => (edges.includes(edge) ? insets[edge] : 0);
  return (
    <View
      className={className}
      style={{
        paddingTop: getInset('top'),
        paddingRight: getInset('right'),
        paddingBottom: getInset('bottom'),
        paddingLeft: getInset('left'),
      }}
    >
      {children}
    </View>
  );
}
