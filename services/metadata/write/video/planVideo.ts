/** Rebuilds an MP4 or MOV from its picture and sound samples alone. */

import sortBy from 'lodash/sortBy';

import type {PlanPart} from '@/services/capabilities/exports';
import type {ByteRange} from '@/services/capabilities/storage';

import type {ByteReader} from '../../containers/byteReader';
import {
  listBoxes,
  listChildBoxes,
  requireBox,
  XMP_BOX_UUID,
} from '../../containers/isoBoxes';
import {encodeLatin1, getTotalLength} from '../encoding';
import {UncleanableFileError, type OutputMetadata} from '../outputMetadata';
import {encodeXmp} from '../xmp';
import {
  assertInMediaData,
  copyBoxes,
  createBox,
  createMediaBox,
  filterBoxes,
  MEDIA_HEADER_BYTES,
} from './boxes';
import {assertPlainFrame} from './codecs';
import {createAppleKeysBox, createPositionBox} from './movieMetadata';
import {planFragments} from './planFragments';
import type {TrackFragment} from './readFragment';
import {readTrack, type Track} from './tracks';

function listSamples(track: Track, trackFragments: TrackFragment[]) {
  const runs = trackFragments
    .filter(({trackId}) => trackId === track.id)
    .flatMap(fragment => fragment.runs);
  return [...track.chunks, ...runs.map(run => run.samples)];
}

/** One `mdat` box at `offset`, which keeps the interleaving, and its tracks. */
function planMedia(tracks: Track[], offset: number) {
  const chunks = sortBy(
    tracks.flatMap(track => track.chunks),
    'offset',
  );
  const outputOffsets = new Map<ByteRange, number>();
  let end = offset + MEDIA_HEADER_BYTES;
  for (const chunk of chunks) {
    outputOffsets.set(chunk, end);
    end += chunk.length;
  }
  const getOutputOffset = (chunk: ByteRange) => outputOffsets.get(chunk) ?? end;
  return {
    mediaParts: chunks.length > 0 ? createMediaBox(chunks) : [],
    trackParts: tracks.flatMap(track =>
      track.createTrackBox(track.chunks.map(getOutputOffset)),
    ),
  };
}

export async function planVideo(
  reader: ByteReader,
  metadata: OutputMetadata,
  format: 'mov' | 'mp4',
): Promise<PlanPart[]> {
  const fileBoxes = await listBoxes(reader);
  const movieBoxes = await listChildBoxes(
    reader,
    requireBox(fileBoxes, 'moov'),
  );
  const tracks: Track[] = [];
  for (const box of filterBoxes(movieBoxes, 'trak')) {
    const track = await readTrack(reader, box);
    if (track) tracks.push(track);
  }
  const fragments = await planFragments(
    reader,
    {fileBoxes, movieBoxes},
    tracks.map(track => track.id),
  );

  const getSamples = (track: Track) =>
    listSamples(track, fragments.trackFragments);
  assertInMediaData(tracks.flatMap(getSamples), fileBoxes);
  const firstFrames = tracks
    .filter(track => track.handler === 'vide')
    .flatMap(track => getSamples(track).slice(0, 1));
  if (firstFrames.length === 0) {
    throw new UncleanableFileError('No video track has a sample');
  }
  for (const frame of firstFrames) await assertPlainFrame(reader, frame);

  const fileType = copyBoxes(fileBoxes.slice(0, 1), 'ftyp');
  const {mediaParts, trackParts} = planMedia(tracks, getTotalLength(fileType));
  const xmp = encodeXmp(metadata);
  const userData = [
    ...(metadata.position ? createPositionBox(metadata.position) : []),
    ...(format === 'mov' ? createBox('XMP_', [xmp]) : []),
  ];
  return [
    ...fileType,
    ...mediaParts,
    ...createBox('moov', [
      ...copyBoxes(movieBoxes, 'mvhd'),
      ...trackParts,
      ...fragments.movieParts,
      ...createAppleKeysBox(metadata),
      ...(userData.length > 0 ? createBox('udta', userData) : []),
    ]),
    ...(format === 'mp4'
      ? createBox('uuid', [encodeLatin1(XMP_BOX_UUID), xmp])
      : []),
    ...fragments.parts,
  ];
}
