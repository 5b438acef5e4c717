import type {Device} from '@/services/capabilities/device';

import {boardCapabilities} from './boards';
import {captureCapabilities} from './capture';
import {exportCapabilities} from './exports';
import {importCapabilities} from './imports';
import {mediaCapabilities} from './media';
import {ocrCapabilities} from './ocr';
import {placeCapabilities} from './places';
import {storageCapabilities} from './storage';
import {syncCapabilities} from './sync';
import {systemCapabilities} from './system';

export const browserDevice: Device = {
  ...boardCapabilities,
  ...captureCapabilities,
  ...exportCapabilities,
  ...importCapabilities,
  ...mediaCapabilities,
  ...placeCapabilities,
  ...ocrCapabilities,
  ...storageCapabilities,
  ...syncCapabilities,
  ...systemCapabilities,
};
