import {expect} from 'expect';

import type {
  Camera,
  CaptureCapabilities,
  Gravity,
  LocationFix,
} from '@/services/capabilities/capture';
import type {VideoProcessor} from '@/services/capabilities/media';
import type {FileStore} from '@/services/capabilities/storage';
import {NO_EDITS} from '@/services/pictures/edits';
import {createRenderPlan} from '@/services/pictures/renderPlan';

import {decodePicture, drawJpeg} from '../support/pixels';
import type {Contract} from './contract';

type CameraSubject = {camera: Camera; files: FileStore; videos: VideoProcessor};

async function expectPicture(files: FileStore, {uri, width, height}) {
  const picture = await decodePicture(await files.readBytes(uri));
  expect(picture).toMatchObject({width, height});
}

async function recordClip(camera: Camera) {
  const [uri] = await Promise.all([
    camera.recordVideo(),
    camera.stopRecording(),
  ]);
  return uri;
}

export const photoCameraContract: Contract<CameraSubject> = {
  async 'takePhoto gives a cache file of the reported size'({camera, files}) {
    const photo = await camera.takePhoto();
    expect(photo.uri.startsWith(files.cacheUri)).toBe(true);
    await expectPicture(files, photo);
  },

  async 'overlapping shots each give a file'({camera}) {
    const photos = await Promise.all([camera.takePhoto(), camera.takePhoto()]);
    expect(photos[0].uri).not.toBe(photos[1].uri);
  },

  async 'focus and exposure are accepted'({camera}) {
    await expect(camera.focusAt({x: 0.2, y: 0.8})).resolves.toBeUndefined();
    await expect(camera.setExposureBias(-2)).resolves.toBeUndefined();
    await expect(camera.resetFocus()).resolves.toBeUndefined();
  },
};

export const videoCameraContract: Contract<CameraSubject> = {
  async 'a clip that is stopped at once has a frame and a duration'({
    camera,
    files,
    videos,
  }) {
    const frame = await videos.extractFrame(await recordClip(camera));
    expect(frame.durationSec).toBeGreaterThan(0);
    expect(frame.durationSec).toBeLessThan(60);
    await expectPicture(files, frame);
  },

  async 'a second recording is refused'({camera}) {
    const outcomes = await Promise.allSettled([
      camera.recordVideo(),
      recordClip(camera),
    ]);
    expect(outcomes.map(({status}) => status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
  },

  async 'extractFrame rejects a file that is not a video'({files, videos}) {
    const uri = `${files.cacheUri}/notes.mp4`;
    await files.write(uri, 'not a video');
    await expect(videos.extractFrame(uri)).rejects.toThrow('did not load');
  },
};

export const rendererContract: Contract<
  Pick<CaptureCapabilities, 'renderPicture'>
> = {
  async 'renderPicture applies the plan'({renderPicture}) {
    const jpeg = await drawJpeg(
      64,
      48,
      '<rect width="64" height="48" fill="red"/>',
    );
    const plan = createRenderPlan(
      {width: 64, height: 48},
      {look: 'mono-grain', edits: {...NO_EDITS, rotation: 90}},
    );
    const picture = await decodePicture(
      await renderPicture(new Uint8Array(jpeg), plan),
    );
    const [red, green] = picture.getPixel(24, 32);
    expect(picture).toMatchObject({width: 48, height: 64});
    expect(red).toBe(green);
  },

  async 'renderPicture rejects bytes that are not a picture'({renderPicture}) {
    const plan = createRenderPlan(
      {width: 8, height: 8},
      {look: 'faded', edits: null},
    );
    await expect(renderPicture(new Uint8Array(64), plan)).rejects.toThrow(
      'could not decode',
    );
  },
};

type SensorSubject = {
  /** Subscribes while the device is upright in Helsinki, and unsubscribes. */
  readFirstFix: () => Promise<LocationFix>;
  readFirstGravity: () => Promise<Gravity>;
  setLocationPermission: (status: string) => unknown;
  playHapticTick: () => Promise<void>;
};

export const sensorContract: Contract<SensorSubject> = {
  async 'watchPosition reports a fix with its time and accuracy'(subject) {
    await subject.setLocationPermission('granted');
    expect(await subject.readFirstFix()).toEqual({
      lat: expect.closeTo(60.17, 1),
      lng: expect.closeTo(24.94, 1),
      accuracyMeters: expect.any(Number),
      timestampMs: expect.closeTo(Date.now(), -5),
    });
  },

  async 'watchPosition rejects without the permission'(subject) {
    await subject.setLocationPermission('denied');
    await expect(subject.readFirstFix()).rejects.toThrow();
  },

  async 'gravity points down the screen of an upright device'(subject) {
    const {x, y, z} = await subject.readFirstGravity();
    expect(y).toBeLessThan(0);
    expect(Math.hypot(x, z)).toBeCloseTo(0);
  },

  async 'playHapticTick resolves'({playHapticTick}) {
    await expect(playHapticTick()).resolves.toBeUndefined();
  },
};
