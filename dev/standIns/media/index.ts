import type {MediaCapabilities} from '@/services/capabilities/media';

import {renderJpeg} from './images';
import {extractFrame} from './videos';

export const mediaCapabilities: MediaCapabilities = {
  images: {renderJpeg},
  videos: {extractFrame},
};
