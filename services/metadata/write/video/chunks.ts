/** Finds a track's samples from its sample table. */

import times from 'lodash/times';

import type {ByteRange} from '@/services/capabilities/storage';

import {MalformedFileError, type ByteReader} from '../../containers/byteReader';
import {toDataView} from '../../containers/bytes';
import {
  findBox,
  readFullBox,
  requireBox,
  type IsoBox,
} from '../../containers/isoBoxes';

async function readChunkOffsets(reader: ByteReader, table: IsoBox[]) {
  const box = findBox(table, 'co64') ?? requireBox(table, 'stco');
  const width = box.type === 'co64' ? 8 : 4;
  const {cursor} = await readFullBox(reader, box);
  const chunkCount = cursor.readUint(4);
  const offsets: number[] = [];
  while (offsets.length < chunkCount) offsets.push(cursor.readUint(width));
  return offsets;
}

/** Maps the index of each run's first chunk to the samples in its chunks. */
async function readChunkRuns(reader: ByteReader, table: IsoBox[]) {
  const {cursor} = await readFullBox(reader, requireBox(table, 'stsc'));
  const runCount = cursor.readUint(4);
  const view = toDataView(cursor.readBytes(runCount * 12));
  return new Map(
    times(runCount, index => [
      view.getUint32(index * 12) - 1,
      view.getUint32(index * 12 + 4),
    ]),
  );
}

/** Returns a function that gives the total size of the next `count` samples. */
async function openSampleSizes(
  reader: ByteReader,
  table: IsoBox[],
  bytesPerFrame: number,
) {
  const {cursor} = await readFullBox(reader, requireBox(table, 'stsz'));
  const constantSize = cursor.readUint(4);
  const sampleCount = cursor.readUint(4);
  const sizes = toDataView(
    cursor.readBytes(constantSize ? 0 : sampleCount * 4),
  );
  let nextIndex = 0;

  return (count: number) => {
    const startIndex = nextIndex;
    nextIndex += count;
    // QuickTime gives uncompressed sound the size 1 and counts its frames.
    let length = count * (constantSize === 1 ? bytesPerFrame : constantSize);
    if (nextIndex > sampleCount || !Number.isInteger(length)) {
      throw new MalformedFileError(`stsz has no size for sample ${startIndex}`);
    }
    if (constantSize) return length;
    for (let index = startIndex; index < nextIndex; index += 1) {
      length += sizes.getUint32(index * 4);
    }
    return length;
  };
}

/** `table` holds the children of `stbl`. A chunk is a run of samples. */
export async function listChunks(
  reader: ByteReader,
  table: IsoBox[],
  bytesPerFrame: number,
): Promise<ByteRange[]> {
  const offsets = await readChunkOffsets(reader, table);
  const runs = await readChunkRuns(reader, table);
  const readNextSize = await openSampleSizes(reader, table, bytesPerFrame);
  let samplesPerChunk = 0;
  return offsets.map((offset, index) => {
    samplesPerChunk = runs.get(index) ?? samplesPerChunk;
    return {offset, length: readNextSize(samplesPerChunk)};
  });
}
