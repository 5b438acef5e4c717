import {Inflate} from 'fflate';

import type {ByteRange} from '@/services/capabilities/storage';
import {getTotalLength} from '@/services/metadata/write/encoding';
import type {Services} from '@/services/services';

import {writePlan} from '../writePlan';
import {readZipRange, ZipFormatError, type ZipEntry} from './zipDirectory';
import {LOCAL_HEADER, METHOD_STORED} from './zipFormat';

// Small, because inflating blocks the thread and can expand data 1,000 times.
const INFLATE_CHUNK_BYTES = 64 * 1024;

type Extraction = {
  zipUri: string;
  entry: ZipEntry;
  destinationUri: string;
  signal?: AbortSignal;
};

async function locateData(
  {archive: {files}}: Services<never>,
  {zipUri, entry}: Extraction,
): Promise<ByteRange> {
  const header = await readZipRange(files, zipUri, {
    offset: entry.headerOffset,
    length: LOCAL_HEADER.length,
  });
  const nameAndExtraLength =
    header.getUint16(26, true) + header.getUint16(28, true);
  const offset = entry.headerOffset + LOCAL_HEADER.length + nameAndExtraLength;
  const zipSize = (await files.getInfo(zipUri))?.size ?? 0;
  if (
    header.getUint32(0, true) !== LOCAL_HEADER.signature ||
    offset + entry.compressedSize > zipSize
  ) {
    throw new ZipFormatError(`${entry.path} has an invalid local header`);
  }
  return {offset, length: entry.compressedSize};
}

/** Returns the number of bytes written. */
async function inflateData(
  {archive, device}: Services<'streams'>,
  {zipUri, entry, destinationUri, signal}: Extraction,
  data: ByteRange,
): Promise<number> {
  const output: Uint8Array[] = [];
  const inflater = new Inflate(chunk => output.push(chunk));
  let position = 0;
  for (let start = 0; start < data.length; start += INFLATE_CHUNK_BYTES) {
    const length = Math.min(INFLATE_CHUNK_BYTES, data.length - start);
    const offset = data.offset + start;
    const input = await archive.files.readBytes(zipUri, {offset, length});
    try {
      inflater.push(input, start + length === data.length);
    } catch (cause) {
      throw new ZipFormatError(`${entry.path} is not valid deflate`, {cause});
    }
    if (position + getTotalLength(output) > entry.size) {
      throw new ZipFormatError(`${entry.path} exceeds its declared size`);
    }
    position = await writePlan(
      device.streams,
      destinationUri,
      {sourceUri: null, parts: output.splice(0)},
      {position, signal},
    );
  }
  return position;
}

/** Rejects with a `ZipFormatError` unless the entry matches its checksum. */
export async function extractZipEntry(
  services: Services<'streams'>,
  extraction: Extraction,
): Promise<void> {
  const {streams} = services.device;
  const {zipUri, entry, destinationUri, signal} = extraction;
  const data = await locateData(services, extraction);
  const plan = {sourceUri: zipUri, parts: [data]};
  const length =
    entry.method === METHOD_STORED || data.length === 0
      ? await writePlan(streams, destinationUri, plan, {signal})
      : await inflateData(services, extraction, data);
  const crc32 = await streams.computeCrc32(destinationUri, {offset: 0, length});
  if (crc32 !== entry.crc32) {
    throw new ZipFormatError(`${entry.path} does not match its CRC-32`);
  }
}
