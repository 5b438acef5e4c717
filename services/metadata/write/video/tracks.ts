import type {PlanPart} from '@/services/capabilities/exports';
import type {ByteRange} from '@/services/capabilities/storage';

import type {ByteReader} from '../../containers/byteReader';
import {
  findBox,
  listChildBoxes,
  readFullBox,
  requireBox,
  type IsoBox,
} from '../../containers/isoBoxes';
import {encodeUint32, encodeUints} from '../encoding';
import {copyBoxes, createBox, createHandlerBox} from './boxes';
import {listChunks} from './chunks';
import {planSampleDescriptions, type Handler} from './codecs';

/** Sample times, sizes, key frames and dependencies. */
const TABLE_BOX_TYPES = [
  ...['stts', 'ctts', 'cslg', 'stsc', 'stsz'],
  ...['stss', 'stps', 'sdtp', 'sgpd', 'sbgp'],
];

const FLAG_SELF_CONTAINED = 1;

export type Track = {
  id: number;
  handler: Handler;
  chunks: ByteRange[];
  /** The new `trak` box, given the output offset of each of `chunks`. */
  createTrackBox: (chunkOffsets: number[]) => PlanPart[];
};

async function readTrackId(reader: ByteReader, boxes: IsoBox[]) {
  const {version, cursor} = await readFullBox(
    reader,
    requireBox(boxes, 'tkhd'),
  );
  cursor.readBytes(version === 1 ? 16 : 8); // Creation and modification times
  return cursor.readUint(4);
}

/** Says that the samples are in this file. The source's box can name a URL. */
function createDataReference(isQuickTime: boolean) {
  const location = createBox('url ', [encodeUint32(FLAG_SELF_CONTAINED)]);
  return [
    ...(isQuickTime ? createHandlerBox('url ', 'dhlr') : []),
    ...createBox('dinf', createBox('dref', [encodeUint32(0, 1), ...location])),
  ];
}

/** Null for all but picture and sound: metadata and subtitles can hold GPS. */
export async function readTrack(
  reader: ByteReader,
  box: IsoBox,
): Promise<Track | null> {
  const track = await listChildBoxes(reader, box);
  const media = await listChildBoxes(reader, requireBox(track, 'mdia'));
  const {cursor} = await readFullBox(reader, requireBox(media, 'hdlr'));
  const isQuickTime = cursor.readFourCc() === 'mhlr';
  const handler = cursor.readFourCc();
  if (handler !== 'vide' && handler !== 'soun') return null;

  const edits = await listChildBoxes(reader, findBox(track, 'edts'));
  const information = await listChildBoxes(reader, requireBox(media, 'minf'));
  const table = await listChildBoxes(reader, requireBox(information, 'stbl'));
  const descriptions = await planSampleDescriptions(
    reader,
    requireBox(table, 'stsd'),
    handler,
  );

  const createTrackBox = (chunkOffsets: number[]) =>
    createBox('trak', [
      ...copyBoxes(track, 'tkhd'),
      ...(edits.length > 0 ? createBox('edts', copyBoxes(edits, 'elst')) : []),
      ...createBox('mdia', [
        ...copyBoxes(media, 'mdhd'),
        ...createHandlerBox(handler, isQuickTime ? 'mhlr' : undefined),
        ...createBox('minf', [
          ...copyBoxes(information, 'vmhd', 'smhd'),
          ...createDataReference(isQuickTime),
          ...createBox('stbl', [
            ...descriptions.parts,
            ...copyBoxes(table, ...TABLE_BOX_TYPES),
            ...createBox('co64', [
              encodeUint32(0, chunkOffsets.length),
              encodeUints(8, chunkOffsets),
            ]),
          ]),
        ]),
      ]),
    ]);

  return {
    id: await readTrackId(reader, track),
    handler,
    chunks: await listChunks(reader, table, descriptions.bytesPerFrame),
    createTrackBox,
  };
}
