import type {MediaCapabilities} from '@/services/capabilities/media';

import {images} from './images';
import {extractFrame} from './videos';

export const mediaCapabilities: MediaCapabilities = {
  images,
  videos: {extractFrame},
};
