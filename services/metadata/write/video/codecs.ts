/** The codecs whose samples hold only picture or sound, and their settings. */

import type {PlanPart} from '@/services/capabilities/exports';
import type {ByteRange} from '@/services/capabilities/storage';

import {
  assertInBounds,
  getRangeEnd,
  readPrefix,
  skipBytes,
  type ByteReader,
} from '../../containers/byteReader';
import {decodeSignature, toDataView} from '../../containers/bytes';
import {listBoxes, readFullBox, type IsoBox} from '../../containers/isoBoxes';
import {PNG_SIGNATURE} from '../../containers/png';
import {encodeUint32} from '../encoding';
import {UncleanableFileError} from '../outputMetadata';
import {copyBoxes, createBox} from './boxes';

const ALLOWED_CODECS = [
  ...['avc1', 'avc3', 'hvc1', 'hev1', 'dvh1', 'dvhe', 'av01', 'vp08', 'vp09'],
  ...['mp4v', 's263', 'h263', 'apch', 'apcn', 'apcs', 'apco', 'ap4h', 'ap4x'],
  ...['mp4a', 'apac', 'Opus', 'ac-3', 'ec-3', 'alac', 'fLaC', 'samr', 'sawb'],
  ...['.mp3', 'lpcm', 'ipcm', 'sowt', 'twos', 'in24', 'in32', 'fl32', 'raw '],
  ...['ulaw', 'alaw', 'ima4'],
];

const ALLOWED_SETTINGS = [
  ...['avcC', 'hvcC', 'lhvC', 'av1C', 'vpcC', 'dvcC', 'dvvC', 'd263', 'glbl'],
  ...['colr', 'gama', 'mdcv', 'clli', 'amve', 'SmDm', 'CoLL', 'logs', 'btrt'],
  ...['pasp', 'clap', 'fiel', 'chrm', 'vexu', 'hfov'],
  ...['esds', 'wave', 'chan', 'chnl', 'srat', 'pcmC', 'dapa', 'dOps', 'dac3'],
  ...['dec3', 'alac', 'dfLa', 'damr'],
];

const VIDEO_ENTRY_BYTES = 78;
const SOUND_ENTRY_BYTES_BY_VERSION = [28, 44, 64];
const FRAME_PREFIX_BYTES = 2048;

export type Handler = 'vide' | 'soun';

async function readSoundEntry(
  reader: ByteReader,
  entry: IsoBox,
  isIso: boolean,
) {
  const {offset} = entry.payload;
  const prefix = toDataView(await reader.read({offset, length: 10}));
  const version = isIso ? 0 : prefix.getUint16(8);
  const length = SOUND_ENTRY_BYTES_BY_VERSION[version];
  if (!length) throw new UncleanableFileError(`Sound entry version ${version}`);
  const view = toDataView(await reader.read({offset, length}));
  if (version === 0) {
    const bitsPerFrame = view.getUint16(16) * view.getUint16(18);
    return {length, bytesPerFrame: bitsPerFrame / 8};
  }
  // Bytes in a packet, divided by the frames in a packet.
  const bytesPerFrame =
    version === 1
      ? view.getUint32(36) / view.getUint32(28)
      : view.getUint32(56) / view.getUint32(60);
  return {length, bytesPerFrame};
}

/** A new `stsd` box. `bytesPerFrame` applies to uncompressed sound. */
export async function planSampleDescriptions(
  reader: ByteReader,
  box: IsoBox,
  handler: Handler,
): Promise<{parts: PlanPart[]; bytesPerFrame: number}> {
  const {version} = await readFullBox(reader, box);
  const entries = await listBoxes(reader, skipBytes(box.payload, 8));
  const parts: PlanPart[] = [
    Uint8Array.of(version, 0, 0, 0),
    encodeUint32(entries.length),
  ];
  let layout = {length: VIDEO_ENTRY_BYTES, bytesPerFrame: 1};
  for (const entry of entries) {
    const {type, payload} = entry;
    if (!ALLOWED_CODECS.includes(type)) {
      throw new UncleanableFileError(`Unknown codec ${type}`);
    }
    if (handler === 'soun') {
      layout = await readSoundEntry(reader, entry, version === 1);
    }
    const fields = {offset: payload.offset, length: layout.length};
    assertInBounds(fields, getRangeEnd(payload));
    const children = await listBoxes(reader, skipBytes(payload, fields.length));
    parts.push(
      ...createBox(type, [fields, ...copyBoxes(children, ...ALLOWED_SETTINGS)]),
    );
  }
  return {parts: createBox('stsd', parts), bytesPerFrame: layout.bytesPerFrame};
}

/** Camcorders put 5-byte records into H.264 frames. 0xB2 is the latitude. */
function hasCamcorderPosition(frame: string) {
  const [, block] = frame.replaceAll('\0\0\x03', '\0\0').split('MDPM');
  const records = block?.slice(1, 1 + 5 * block.charCodeAt(0)).match(/[^]{5}/g);
  return records?.some(record => record.startsWith('\xb2')) ?? false;
}

/** Refuses frames that carry metadata, which only re-encoding would remove. */
export async function assertPlainFrame(
  reader: ByteReader,
  range: ByteRange,
): Promise<void> {
  const bytes = await readPrefix(reader, range, FRAME_PREFIX_BYTES);
  const frame = decodeSignature(bytes, 0, bytes.length);
  if (
    frame.startsWith('\xff\xd8\xff') ||
    frame.startsWith(PNG_SIGNATURE) ||
    hasCamcorderPosition(frame)
  ) {
    throw new UncleanableFileError(`The frame at ${range.offset} has metadata`);
  }
}
