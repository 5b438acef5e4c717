/** MP4 files that have headers and no playable samples. */

type BoxPart = Buffer | string | number;

function encodePart(part: BoxPart): Buffer {
  if (typeof part !== 'number') return Buffer.from(part, 'latin1');
  return Buffer.from(Int32Array.of(part).buffer).swap32();
}

/** Text is Latin-1, and a number is a big-endian 32-bit integer. */
export function encodeBox(type: BoxPart, ...parts: BoxPart[]): Buffer {
  const body = Buffer.concat([type, ...parts].map(encodePart));
  return Buffer.concat([encodePart(body.length + 4), body]);
}

export const MOVIE_CREATED_AT_MS = Date.UTC(2020, 9, 23, 20, 27, 29);

const FIXED_POINT_ONE = 0x10000;
const QUARTER_TURN_MATRIX = [0, 1, 0, -1, 0, 0, 0, 0, 0x4000];

/** One 1280×720 track, rotated by 90°. `movieBoxes` go into `moov`. */
export function createMovieHeaders(
  movieBoxes: Buffer[] = [],
  sampleBytes = 16,
) {
  const createdAtSec = (MOVIE_CREATED_AT_MS - Date.UTC(1904, 0, 1)) / 1000;
  const geometry = [...QUARTER_TURN_MATRIX, 1280, 720].map(
    value => value * FIXED_POINT_ONE,
  );
  return Buffer.concat([
    encodeBox('ftyp', 'mp42', 0, 'isom'),
    encodeBox('mdat', Buffer.alloc(sampleBytes)),
    encodeBox(
      'moov',
      encodeBox('mvhd', 0, createdAtSec, createdAtSec, 1000, 2000),
      encodeBox('trak', encodeBox('tkhd', Buffer.alloc(40), ...geometry)),
      ...movieBoxes,
    ),
  ]);
}
