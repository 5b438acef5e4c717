import {useImperativeHandle} from 'react';

import {rasterizeSvg, toSvgUrl} from '@/dev/sample/rasterizeSvg';
import {drawScene} from '@/dev/sample/scenes';
import type {CameraPreviewProps} from '@/services/capabilities/capture';

const SCENE_SVG = drawScene('colonnade', 1, {width: 1200, height: 1600});

export default function CameraPreview({ref, onReady}: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({takePhoto: () => rasterizeSvg(SCENE_SVG)}));
  return (
    <img
      alt=""
      src={toSvgUrl(SCENE_SVG)}
      onLoad={onReady}
      style={{width: '100%', height: '100%'}}
    />
  );
}
