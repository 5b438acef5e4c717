/** What ExifTool and FFmpeg must find in every exported file. */

import {execFileSync} from 'node:child_process';

import difference from 'lodash/difference';

const LOCATION_TAG = /GPS|[Ll]ocation|City|Country|Province|:State$/;
const EMBEDDED_FILE_TAG =
  /Thumbnail|PreviewImage|MPImage|EmbeddedVideo|MakerNote/;
const FAULT_TAG = /^ExifTool:(Warning|Error)$/;

/** Every value of each tag, embedded ones included, by `Group:Name`. */
export function readTags(filePath: string): Record<string, string[]> {
  const options = ['-args', '-n', '-a', '-G1', '-ee', '-validate', '-all'];
  const output = execFileSync('exiftool', [...options, filePath], {
    encoding: 'utf8',
  });
  const tags = {};
  for (const [, name, value] of output.matchAll(/^-([^=\n]+)=(.*)$/gm)) {
    (tags[name] ??= []).push(value);
  }
  return tags;
}

function listValues(tags, pattern: RegExp) {
  return Object.keys(tags)
    .filter(name => pattern.test(name))
    .flatMap(name => tags[name].map(value => `${name}=${value}`));
}

/** A fault that the source has too, in its colour profile say, is not ours. */
export function expectValid(tags, sourcePath?: string) {
  const faults = listValues(tags, FAULT_TAG);
  const sourceTags =
    faults.length > 0 && sourcePath ? readTags(sourcePath) : {};
  expect(difference(faults, listValues(sourceTags, FAULT_TAG))).toEqual([]);
}

export function expectNoLocation(tags) {
  expect(listValues(tags, LOCATION_TAG)).toEqual([]);
  expect(listValues(tags, EMBEDDED_FILE_TAG)).toEqual([]);
}

/** "Composite" is ExifTool's reading of EXIF, or of a video's own boxes. */
export function expectPosition(tags, {lat, lng}) {
  for (const group of ['Composite', 'XMP-exif']) {
    expect(Number(tags[`${group}:GPSLatitude`][0])).toBeCloseTo(lat, 4);
    expect(Number(tags[`${group}:GPSLongitude`][0])).toBeCloseTo(lng, 4);
  }
}

/** The settings of the picture and sound streams, and a hash of each packet. */
export function probeVideo(filePath: string) {
  const entries =
    'stream=codec_name,width,height,pix_fmt,color_transfer,sample_rate,channels,extradata_hash:stream_side_data=rotation:packet=pts,flags,data_hash';
  return ['V', 'a'].map(streamType => {
    const options = ['-v', 'error', '-of', 'json', '-show_data_hash', 'md5'];
    const selection = ['-select_streams', streamType, '-show_entries', entries];
    return JSON.parse(
      execFileSync('ffprobe', [...options, ...selection, filePath], {
        encoding: 'utf8',
      }),
    );
  });
}

export function expectNoTrailer(filePath: string) {
  const structure = execFileSync('exiftool', ['-v3', filePath], {
    encoding: 'utf8',
  });
  expect(structure.trim().split('\n').at(-1)).toMatch(/^(JPEG EOI|PNG IEND)/);
}
