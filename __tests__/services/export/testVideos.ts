/** The box structure of small videos. Their samples are text and do not decode. */

import {joinBytes, SECRET, SECRET_XMP} from '../../support/hidingPlaces';

export const FRAMES = ['first frame', 'second frame'];

const XMP_UUID = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');
const NO_BYTES = Buffer.alloc(0);
const MEDIA_OFFSET = 24;

function createBox(type: string, ...parts) {
  const payload = joinBytes(...parts);
  return joinBytes(payload.length + 8, type, payload);
}

/** Each of `samples` is the offset and length of a chunk of one sample. */
function createTrack({
  id = 1,
  handler = 'vide',
  codec = 'avc1',
  samples,
  inTrack = NO_BYTES,
  inEntry = NO_BYTES,
}) {
  const table = createBox(
    'stbl',
    createBox('stsd', 0, 1, createBox(codec, Buffer.alloc(78), inEntry)),
    createBox('stts', 0, 1, samples.length, 1),
    createBox('stsc', 0, 1, 1, 1, 1),
    createBox(
      'stsz',
      0,
      0,
      samples.length,
      ...samples.map(([, length]) => length),
    ),
    createBox('stco', 0, samples.length, ...samples.map(([offset]) => offset)),
  );
  return createBox(
    'trak',
    createBox(
      'tkhd',
      3,
      0,
      0,
      id,
      Buffer.alloc(24),
      1 << 16,
      Buffer.alloc(32),
      64 << 16,
      48 << 16,
    ),
    createBox(
      'mdia',
      createBox('mdhd', Buffer.alloc(24)),
      createBox('hdlr', 0, 0, handler, 0, 0, 0, '\0'),
      createBox('minf', table),
    ),
    inTrack,
  );
}

/** `gap` lies between the two frames, as the sample of a `gapHandler` track. */
export function createVideo({
  brand = 'mp42',
  frames = FRAMES,
  gap = '',
  gapHandler = '',
  inMovie = NO_BYTES,
  inFile = NO_BYTES,
  ...track
} = {}) {
  const gapOffset = MEDIA_OFFSET + frames[0].length;
  const samples = [
    [MEDIA_OFFSET, frames[0].length],
    [gapOffset + gap.length, frames[1].length],
  ];
  const gapTrack = {
    id: 2,
    handler: gapHandler,
    codec: 'gpmd',
    samples: [[gapOffset, gap.length]],
  };
  return joinBytes(
    createBox('ftyp', brand, 0),
    createBox('mdat', frames[0], gap, frames[1]),
    createBox(
      'moov',
      createBox('mvhd', Buffer.alloc(100)),
      createTrack({samples, ...track}),
      gapHandler && createTrack(gapTrack),
      inMovie,
    ),
    inFile,
  );
}

function createFragmentedVideo() {
  // Without a base offset, the second track's data follows the first's.
  const createFragment = dataOffset =>
    createBox(
      'moof',
      createBox('mfhd', 0, 1),
      createBox(
        'traf',
        createBox('tfhd', 0, 2),
        createBox('trun', 0x201, 1, dataOffset, SECRET.length),
      ),
      createBox(
        'traf',
        createBox('tfhd', 0, 1),
        createBox('trun', 0x200, 2, ...FRAMES.map(frame => frame.length)),
      ),
    );
  return createVideo({
    frames: ['', ''],
    samples: [],
    gapHandler: 'meta',
    inMovie: createBox('mvex', createBox('trex', 0, 1, 1, 1, 0, 0)),
    inFile: joinBytes(
      createFragment(createFragment(0).length + 8),
      createBox('mdat', SECRET, ...FRAMES),
    ),
  });
}

const POSITION_BOX = createBox(
  'udta',
  createBox('©xyz', SECRET.length << 16, SECRET),
);

const APPLE_KEYS_BOX = createBox(
  'meta',
  createBox('hdlr', 0, 0, 'mdta', 0, 0, 0, '\0'),
  createBox(
    'keys',
    0,
    1,
    createBox('mdta', 'com.apple.quicktime.location.ISO6709'),
  ),
  createBox('ilst', createBox('\0\0\0\x01', createBox('data', 1, 0, SECRET))),
);

export const VIDEO_HIDING_PLACES = {
  '©xyz': createVideo({inMovie: POSITION_BOX}),
  loci: createVideo({
    inMovie: createBox(
      'udta',
      createBox('loci', 0, `\0\0${SECRET}\0\0`, 2 << 16, 48 << 16, 0),
    ),
  }),
  'Apple keys': createVideo({brand: 'qt  ', inMovie: APPLE_KEYS_BOX}),
  'a track’s Apple keys': createVideo({brand: 'qt  ', inTrack: APPLE_KEYS_BOX}),
  'a sample description': createVideo({inEntry: POSITION_BOX}),
  'QuickTime XMP': createVideo({
    brand: 'qt  ',
    inMovie: createBox('udta', createBox('XMP_', SECRET_XMP)),
  }),
  'MP4 XMP': createVideo({inFile: createBox('uuid', XMP_UUID, SECRET_XMP)}),
  'a free box': createVideo({inFile: createBox('free', SECRET)}),
  'a metadata track': createVideo({gap: SECRET, gapHandler: 'meta'}),
  'a subtitle track': createVideo({gap: SECRET, gapHandler: 'sbtl'}),
  'media data that no track uses': createVideo({gap: SECRET}),
  'a fragment’s metadata track': createFragmentedVideo(),
};
