import {View, type ViewStyle} from 'react-native';

import {getLook, type Look} from '@/constants/looks';
import {useServices} from '@/hooks/useServices';
import {useCameraStore} from '@/store/cameraStore';

const NEUTRAL_GREY = '#808080';
/** The share of its opacity that a layer keeps where it cannot be blended. */
const TINT_STRENGTH = 0.25;

type Layer = {
  color: string | null;
  blendMode: ViewStyle['mixBlendMode'];
  opacity: number;
};

/** The steps of `look` that a blend can show. Contrast and grain are not. */
function listLayers({saturation, tint, blackLevel}: Look): Layer[] {
  return [
    {color: NEUTRAL_GREY, blendMode: 'saturation', opacity: 1 - saturation},
    {color: tint, blendMode: 'soft-light', opacity: 1},
    {color: blackLevel, blendMode: 'screen', opacity: 1},
  ];
}

/** Must be a sibling of the preview, because a blend stops at its parent. */
export default function LookOverlay() {
  const {canBlendPreview} = useServices().device;
  const look = getLook(useCameraStore(state => state.look));

  return listLayers(look).map(({color, blendMode, opacity}) => {
    if (!color || opacity <= 0) return null;
    return (
      <View
        key={blendMode}
        className="pointer-events-none absolute inset-0"
        style={{
          backgroundColor: color,
          opacity: canBlendPreview ? opacity : opacity * TINT_STRENGTH,
          mixBlendMode: canBlendPreview ? blendMode : undefined,
        }}
      />
    );
  });
}
