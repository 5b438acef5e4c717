import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import {usePalette} from '@/hooks/usePalette';
import {buildGraticulePath, buildLandPath} from '@/services/places/outline';
import type {Viewport} from '@/services/places/viewport';

type Props = Viewport;

function OutlineLand(viewport: Props) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={viewport.width} height={viewport.height}>
      <Path
        d={buildLandPath(viewport)}
        fill={palette.stone}
        stroke={palette.soft}
        strokeOpacity={0.4}
        strokeWidth={0.5}
        strokeLinejoin="round"
      />
      <Path
        d={buildGraticulePath(viewport)}
        fill="none"
        stroke={palette.soft}
        strokeOpacity={0.16}
        strokeWidth={0.5}
      />
    </Svg>
  );
}

export default memo(OutlineLand);
