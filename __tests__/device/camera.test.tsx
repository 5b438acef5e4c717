import {render, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {captureCapabilities} from '@/device/capture';
import {extractFrame} from '@/device/media/videos';

import {
  photoCameraContract,
  rendererContract,
  videoCameraContract,
} from '../contracts/capture';
import {testContract} from '../contracts/contract';
import CameraControls from '../fakes/modules/camera-controls';
import {installSkia} from '../fakes/packages/@shopify+react-native-skia';
import {mountedCameras} from '../fakes/packages/expo-camera';
import {retainedPlayers} from '../fakes/packages/expo-video';
import {sandboxFiles} from '../fakes/phoneState';
import {createTestClip} from '../support/testClip';

const {CameraPreview, VideoPlayer} = captureCapabilities;

async function mountPreview(props = {}) {
  const onResult = jest.fn();
  render(
    <CameraPreview
      mode="photo"
      zoom={1}
      isTorchOn={false}
      isMuted
      onReady={camera => onResult({camera})}
      onError={error => onResult({error})}
      {...props}
    />,
  );
  await waitFor(() => expect(onResult).toHaveBeenCalled(), {timeout: 30_000});
  const [view] = mountedCameras;
  return {
    ...onResult.mock.calls[0][0],
    onResult,
    view,
    files: sandboxFiles,
    videos: {extractFrame},
  };
}

describe('photo mode', () => testContract(photoCameraContract, mountPreview));
describe('video mode', () =>
  testContract(videoCameraContract, () => mountPreview({mode: 'video'})));
describe('Skia', () => {
  beforeAll(installSkia);
  // The library rejects when a worklet throws, and its own mock does not.
  jest
    .spyOn(require('react-native-worklets'), 'runOnRuntimeAsync')
    .mockImplementation(async (_runtime, worklet, ...args) => worklet(...args));

  testContract(rendererContract, () => captureCapabilities);
});

test('a magnification becomes the zoom value that this platform expects', async () => {
  const {view, camera} = await mountPreview({zoom: 2});
  const {maxZoom} = camera.limits;
  const {zoom} = view.props;
  expect(Platform.OS === 'ios' ? maxZoom ** zoom : maxZoom * zoom).toBeCloseTo(
    2,
  );
});

test('the focus point reaches the module as fractions', async () => {
  const {camera} = await mountPreview();
  await camera.focusAt({x: 0.25, y: 0.75});
  expect(CameraControls.focusAt).toHaveBeenLastCalledWith(1, 0.25, 0.75);
});

test('a device without a camera is reported as an error', async () => {
  CameraControls.getLimits.mockRejectedValueOnce(new Error('No camera'));
  expect((await mountPreview()).error).toEqual(new Error('No camera'));
});

test('a mount error is passed on', async () => {
  const {view, onResult} = await mountPreview();
  view.props.onMountError({message: 'In use'});
  expect(onResult).toHaveBeenLastCalledWith({error: new Error('In use')});
});

test('extractFrame releases its player', async () => {
  await extractFrame(await createTestClip(sandboxFiles));
  expect(retainedPlayers.size).toBe(0);
});

test('a video pauses when it stops being active', async () => {
  const uri = await createTestClip(sandboxFiles);
  const {rerender} = render(<VideoPlayer uri={uri} isActive />);
  const [player] = retainedPlayers;
  player.play();
  rerender(<VideoPlayer uri={uri} isActive={false} />);
  expect(player.playing).toBe(false);
});
