import {mountedCameras} from '../packages/expo-camera';

const ReactNative = require('react-native');

// The test renderer has no native views, and so no tags.
jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);

const LIMITS = {
  maxZoom: 16,
  minExposureBias: -8,
  maxExposureBias: 8,
  canFocus: true,
  hasTorch: true,
};

function createFunction(result?: object) {
  return jest.fn(async (viewTag: number, ..._values: number[]) => {
    if (mountedCameras.size === 0) {
      throw new Error(`viewTag ${viewTag} contains no running camera`);
    }
    return result;
  });
}

export default {
  getLimits: createFunction(LIMITS),
  focusAt: createFunction(),
  resetFocus: createFunction(),
  setExposureBias: createFunction(),
};
