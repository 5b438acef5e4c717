import type {BoardCapabilities} from '@/services/capabilities/boards';

import {captureView} from './captureView';
import {printer} from './printer';

export const boardCapabilities: BoardCapabilities = {printer, captureView};
