import fc from 'fast-check';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {describeForExport} from '@/services/export/itemMetadata';
import {isContentError} from '@/services/export/planItem';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {readMetadata} from '@/services/metadata/readMetadata';
import {planFile} from '@/services/metadata/write/planFile';
import {createBlankRecord} from '@/services/records/records';

import {STILL_HIDING_PLACES} from '../../support/hidingPlaces';
import {VIDEO_HIDING_PLACES} from './testVideos';

const {metadata} = describeForExport(createBlankRecord('item', 'a'), {
  shareLocation: false,
  enabledFields: [],
});

async function planContent(bytes) {
  const files = {
    getInfo: async () => ({size: bytes.length}),
    readBytes: async (_uri, {offset, length}) =>
      bytes.subarray(offset, offset + length),
  };
  const reader = await openByteReader(files, 'memory');
  return planFile(reader, await readMetadata(reader), metadata);
}

beforeEach(() => allowLoggedErrors(/malformed/));

test.each([
  ['JPEG', STILL_HIDING_PLACES['EXIF GPS']],
  ['PNG', STILL_HIDING_PLACES['a PNG eXIf chunk']],
  ['MP4', () => VIDEO_HIDING_PLACES['a metadata track']],
  ['MOV', () => VIDEO_HIDING_PLACES['Apple keys']],
  ['fragmented MP4', () => VIDEO_HIDING_PLACES['a fragment’s metadata track']],
])(
  'a mutated %s is refused, or planned inside its bounds',
  async (_name, createContent) => {
    const content = await createContent();
    const byteValue = fc.oneof(fc.constantFrom(0, 1, 0xff), fc.nat(255));
    const offset = fc.noBias(fc.nat(content.length - 1));
    const mutations = fc.array(fc.tuple(offset, byteValue), {minLength: 1});

    await fc.assert(
      fc.asyncProperty(
        mutations,
        fc.option(offset, {freq: 2}),
        async (changes, end) => {
          const bytes = Uint8Array.from(content.subarray(0, end ?? undefined));
          for (const [index, value] of changes) bytes[index] = value;
          return planContent(bytes).then(
            ({parts}) =>
              parts.every(
                part =>
                  !('offset' in part) ||
                  (part.length >= 0 &&
                    part.offset + part.length <= bytes.length),
              ),
            error => isContentError(error) || Promise.reject(error),
          );
        },
      ),
      {seed: 7, numRuns: 300},
    );
  },
);
