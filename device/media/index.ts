import type {MediaCapabilities} from '@/services/capabilities/media';

import {readPixels, renderJpeg} from './images';
import {extractFrame} from './videos';

export const mediaCapabilities: MediaCapabilities = {
  images: {renderJpeg, readPixels},
  videos: {extractFrame},
};
