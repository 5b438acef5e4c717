import {
  openCameraServices,
  runDevelopQueue,
} from '@/__tests__/support/cameraServices';
import {createTestClip} from '@/__tests__/support/testClip';
import {getItem} from '@/services/archive/items';
import {captureVideo} from '@/services/intake/capture/captureVideo';
import {CancelledError} from '@/utils/cancellation';

const LOW_FREE_BYTES = 90 * 1024 * 1024;

let services, controller, onLowSpace;
beforeEach(async () => {
  services = await openCameraServices();
  controller = new AbortController();
  onLowSpace = jest.fn();
});

function fillDevice() {
  services.archive.files.getFreeBytes = async () => LOW_FREE_BYTES;
}

function recordClip(onRecording = () => {}) {
  const camera = {
    async recordVideo() {
      await new Promise(resolve => {
        camera.stopRecording = resolve;
        onRecording();
      });
      return createTestClip(services.archive.files);
    },
  };
  return captureVideo(services.archive, camera, {
    stopSignal: controller.signal,
    onLowSpace,
  });
}

test('a stopped clip is developed with its size, duration and thumbnail', async () => {
  const {id} = await recordClip(() => controller.abort());
  const {uri: _uri, ...frame} = await services.device.videos.extractFrame();
  await runDevelopQueue(services);
  expect(await getItem(services.archive, id)).toMatchObject({
    kind: 'video',
    fileName: `${id}.mov`,
    thumbName: expect.any(String),
    ...frame,
  });
});

test('running short of space stops the recording and keeps the clip', async () => {
  const item = await recordClip(fillDevice);
  expect(await getItem(services.archive, item.id)).toEqual(item);
  expect(onLowSpace).toHaveBeenCalled();
});

test('a recording does not start without space', async () => {
  fillDevice();
  await expect(recordClip()).rejects.toThrow('Not enough space');
});

test('a stop that precedes the recording cancels it', async () => {
  const recording = recordClip();
  controller.abort();
  await expect(recording).rejects.toThrow(CancelledError);
});
