import type {BoardCapabilities} from './boards';
import type {CaptureCapabilities} from './capture';
import type {ExportCapabilities} from './exports';
import type {ImportCapabilities} from './imports';
import type {MediaCapabilities} from './media';
import type {OcrCapabilities} from './ocr';
import type {PlaceCapabilities} from './places';
import type {StorageCapabilities} from './storage';
import type {SyncCapabilities} from './sync';
import type {SystemCapabilities} from './system';

/** Everything the app needs from hardware, storage and other apps. */
export type Device = BoardCapabilities &
  CaptureCapabilities &
  ExportCapabilities &
  ImportCapabilities &
  MediaCapabilities &
  PlaceCapabilities &
  OcrCapabilities &
  StorageCapabilities &
  SyncCapabilities &
  SystemCapabilities;
