import range from 'lodash/range';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {Size} from '@/services/capabilities/media';

const CELL_SIZE = 32;

type Props = {size: Size};

/** One line runs through the middle. */
function listLinePositions(length: number): number[] {
  return range((length / 2) % CELL_SIZE, length, CELL_SIZE);
}

/** Light lines on dark ones, so that they show on plaster and in shade. */
export default function AlignmentGrid({size: {width, height}}: Props) {
  const path = [
    ...listLinePositions(width).map(x => `M${x} 0V${height}`),
    ...listLinePositions(height).map(y => `M0 ${y}H${width}`),
  ].join('');
  return (
    <View
      testID="alignment-grid"
      aria-hidden
      className="pointer-events-none absolute inset-0"
    >
      <Svg width={width} height={height}>
        <Path d={path} stroke="black" strokeOpacity={0.2} strokeWidth={2} />
        <Path d={path} stroke="white" strokeOpacity={0.7} strokeWidth={0.75} />
      </Svg>
    </View>
  );
}
