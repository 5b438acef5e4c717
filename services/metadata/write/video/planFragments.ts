import type {PlanPart} from '@/services/capabilities/exports';

import type {ByteReader} from '../../containers/byteReader';
import {
  findBox,
  listChildBoxes,
  readFullBox,
  type IsoBox,
} from '../../containers/isoBoxes';
import {encodeUint32, encodeUints, getTotalLength} from '../encoding';
import {
  copyBoxes,
  createBox,
  createMediaBox,
  filterBoxes,
  MEDIA_HEADER_BYTES,
} from './boxes';
import {
  HEADER_FLAGS,
  readFragment,
  RUN_FLAGS,
  type Fragment,
  type SampleRun,
  type TrackFragment,
} from './readFragment';

type FragmentsPlan = {
  /** The `mvex` box for `moov`. Empty if the file is not fragmented. */
  movieParts: PlanPart[];
  /** The `moof` and `mdat` pairs. */
  parts: PlanPart[];
  trackFragments: TrackFragment[];
};

/** `firstDataOffset` counts from the start of the new `moof` box. */
function createFragmentBox({boxes, tracks}: Fragment, firstDataOffset: number) {
  let dataEnd = firstDataOffset;

  function createRunBox(run: SampleRun) {
    dataEnd += run.samples.length;
    return createBox('trun', [
      Uint8Array.of(run.version),
      encodeUints(3, [run.flags | RUN_FLAGS.dataOffset]),
      encodeUint32(run.sampleCount, dataEnd - run.samples.length),
      run.fields,
    ]);
  }

  function createTrackBox(track: TrackFragment) {
    const flags =
      (track.flags & ~HEADER_FLAGS.baseOffset) | HEADER_FLAGS.baseIsFragment;
    return createBox('traf', [
      ...createBox('tfhd', [encodeUint32(flags, track.trackId), track.fields]),
      ...copyBoxes(track.boxes, 'tfdt'),
      ...track.runs.flatMap(createRunBox),
      ...copyBoxes(track.boxes, 'sdtp', 'sgpd', 'sbgp'),
    ]);
  }

  return createBox('moof', [
    ...copyBoxes(boxes, 'mfhd'),
    ...tracks.flatMap(createTrackBox),
  ]);
}

function planFragment(fragment: Fragment) {
  const boxLength = getTotalLength(createFragmentBox(fragment, 0));
  const runs = fragment.tracks.flatMap(track => track.runs);
  return [
    ...createFragmentBox(fragment, boxLength + MEDIA_HEADER_BYTES),
    ...createMediaBox(runs.map(run => run.samples)),
  ];
}

/** Rebuilds each fragment with only the samples of `trackIds`. */
export async function planFragments(
  reader: ByteReader,
  {fileBoxes, movieBoxes}: {fileBoxes: IsoBox[]; movieBoxes: IsoBox[]},
  trackIds: number[],
): Promise<FragmentsPlan> {
  const extension = await listChildBoxes(reader, findBox(movieBoxes, 'mvex'));
  const extensionParts = copyBoxes(extension, 'mehd');
  const defaultSizes = new Map<number, number>();
  for (const box of filterBoxes(extension, 'trex')) {
    const {cursor} = await readFullBox(reader, box);
    const trackId = cursor.readUint(4);
    cursor.readBytes(8); // Default description index and duration
    defaultSizes.set(trackId, cursor.readUint(4));
    if (trackIds.includes(trackId)) extensionParts.push(box.range);
  }

  const fragments: Fragment[] = [];
  for (const box of filterBoxes(fileBoxes, 'moof')) {
    const fragment = await readFragment(reader, box, defaultSizes);
    const tracks = fragment.tracks.filter(({trackId}) =>
      trackIds.includes(trackId),
    );
    if (tracks.length > 0) fragments.push({...fragment, tracks});
  }
  return {
    movieParts: extension.length > 0 ? createBox('mvex', extensionParts) : [],
    parts: fragments.flatMap(planFragment),
    trackFragments: fragments.flatMap(fragment => fragment.tracks),
  };
}
