import memoize from 'lodash/memoize';
import {useWindowDimensions} from 'react-native';

import {toSvgUrl} from '@/dev/sample/rasterizeSvg';
import {drawScene} from '@/dev/sample/scenes';

import type {Scene} from './frames';

const PORTRAIT_12_MP = {width: 3024, height: 4032};
const LANDSCAPE_12_MP = {width: 4032, height: 3024};

const getDrawnSceneUrl = memoize((isLandscape: boolean) =>
  toSvgUrl(
    drawScene('colonnade', 1, isLandscape ? LANDSCAPE_12_MP : PORTRAIT_12_MP),
  ),
);

type Props = {
  /** A chosen picture, which is shot whole. Null for the drawn scene. */
  url: string | null;
  onLoad: (scene: Scene) => void;
  onError: (error: Error) => void;
};

export default function StillScene({url, onLoad, onError}: Props) {
  const {width, height} = useWindowDimensions();
  return (
    <img
      alt=""
      draggable={false}
      src={url ?? getDrawnSceneUrl(width > height)}
      style={{width: '100%', height: '100%', objectFit: 'cover'}}
      onError={() => onError(new Error(`Scene ${url} could not be decoded`))}
      onLoad={({currentTarget: element}) => {
        const size = {
          width: element.naturalWidth,
          height: element.naturalHeight,
        };
        onLoad({element, sourceSize: size, photoSize: size});
      }}
    />
  );
}
