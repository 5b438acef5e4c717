/** Finds the samples of a `moof` box, which recorders write as they go. */

import type {ByteRange} from '@/services/capabilities/storage';

import {createByteCursor} from '../../containers/byteCursor';
import {getRangeEnd, type ByteReader} from '../../containers/byteReader';
import {
  listChildBoxes,
  readFullBox,
  requireBox,
  type IsoBox,
} from '../../containers/isoBoxes';
import {filterBoxes} from './boxes';

export const HEADER_FLAGS = {
  baseOffset: 0x1,
  descriptionIndex: 0x2,
  defaultDuration: 0x8,
  defaultSize: 0x10,
  baseIsFragment: 0x20000,
};

export const RUN_FLAGS = {dataOffset: 0x1, firstSampleFlags: 0x4, size: 0x200};

/** A sample's optional fields: duration, size, flags and composition offset. */
const SAMPLE_FIELD_FLAGS = [0x100, RUN_FLAGS.size, 0x400, 0x800];

/** `fields` are the bytes of the `trun` box after its data offset. */
export type SampleRun = {
  version: number;
  flags: number;
  sampleCount: number;
  fields: Uint8Array;
  samples: ByteRange;
};

/** `fields` are the bytes of the `tfhd` box after its base offset. */
export type TrackFragment = {
  trackId: number;
  flags: number;
  fields: Uint8Array;
  boxes: IsoBox[];
  runs: SampleRun[];
};

export type Fragment = {boxes: IsoBox[]; tracks: TrackFragment[]};

function sumSampleSizes(run: Omit<SampleRun, 'samples'>, defaultSize: number) {
  const {flags, sampleCount, fields} = run;
  if (!(flags & RUN_FLAGS.size)) return sampleCount * defaultSize;
  const cursor = createByteCursor(fields);
  if (flags & RUN_FLAGS.firstSampleFlags) cursor.readBytes(4);
  const presentFlags = SAMPLE_FIELD_FLAGS.filter(flag => flags & flag);
  let total = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    for (const flag of presentFlags) {
      const value = cursor.readUint(4);
      if (flag === RUN_FLAGS.size) total += value;
    }
  }
  return total;
}

async function readHeader(reader: ByteReader, boxes: IsoBox[]) {
  const {flags, cursor} = await readFullBox(reader, requireBox(boxes, 'tfhd'));
  const trackId = cursor.readUint(4);
  const baseOffset =
    flags & HEADER_FLAGS.baseOffset ? cursor.readUint(8) : null;
  // A copy, because a view would keep the reader's whole buffer in memory.
  const fields = cursor.readBytes().slice();
  const defaults = createByteCursor(fields);
  if (flags & HEADER_FLAGS.descriptionIndex) defaults.readBytes(4);
  if (flags & HEADER_FLAGS.defaultDuration) defaults.readBytes(4);
  const size = flags & HEADER_FLAGS.defaultSize ? defaults.readUint(4) : null;
  return {trackId, flags, fields, baseOffset, size};
}

async function readRun(reader: ByteReader, box: IsoBox) {
  const {version, flags, cursor} = await readFullBox(reader, box);
  const sampleCount = cursor.readUint(4);
  // The offset is signed.
  const dataOffset =
    flags & RUN_FLAGS.dataOffset ? cursor.readUint(4) | 0 : null;
  const fields = cursor.readBytes().slice();
  return {version, flags, sampleCount, dataOffset, fields};
}

/** `defaultSizes` maps a track id to the sample size in its `trex` box. */
export async function readFragment(
  reader: ByteReader,
  box: IsoBox,
  defaultSizes: Map<number, number>,
): Promise<Fragment> {
  const fragment: Fragment = {
    boxes: await listChildBoxes(reader, box),
    tracks: [],
  };
  // Where an offset is absent, the data follows that of the previous run.
  let dataEnd = box.range.offset;
  for (const trackBox of filterBoxes(fragment.boxes, 'traf')) {
    const boxes = await listChildBoxes(reader, trackBox);
    const header = await readHeader(reader, boxes);
    const defaultSize = header.size ?? defaultSizes.get(header.trackId) ?? 0;
    const baseOffset =
      header.baseOffset ??
      (header.flags & HEADER_FLAGS.baseIsFragment ? box.range.offset : dataEnd);
    const runs: SampleRun[] = [];
    dataEnd = baseOffset;
    for (const runBox of filterBoxes(boxes, 'trun')) {
      const {dataOffset, ...run} = await readRun(reader, runBox);
      const offset = dataOffset === null ? dataEnd : baseOffset + dataOffset;
      const samples = {offset, length: sumSampleSizes(run, defaultSize)};
      runs.push({...run, samples});
      dataEnd = getRangeEnd(samples);
    }
    fragment.tracks.push({...header, boxes, runs});
  }
  return fragment;
}
