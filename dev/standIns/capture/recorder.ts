import {writeCacheFile} from '../storage/blobs';
import {createCanvas, drawFrame, type Optics, type Scene} from './frames';

const FRAME_INTERVAL_MS = 100;
// MediaRecorder writes an empty file if it is stopped before its first frames.
const MIN_FRAME_COUNT = 6;
const PORTRAIT_SIZE = {width: 360, height: 640};
const LANDSCAPE_SIZE = {width: 640, height: 360};

/** Records `scene` as a silent MP4. */
export function createRecorder(scene: Scene, getOptics: () => Optics) {
  let state: 'idle' | 'recording' | 'stopping' = 'idle';

  async function recordVideo() {
    if (state !== 'idle') throw new Error('recordVideo is already in progress');
    const {clientWidth, clientHeight} = scene.element;
    const canvas = createCanvas(
      clientWidth > clientHeight ? LANDSCAPE_SIZE : PORTRAIT_SIZE,
    );
    drawFrame(canvas, scene, getOptics());
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/mp4',
    });
    const clip = new Promise<Blob>((resolve, reject) => {
      recorder.ondataavailable = event => resolve(event.data);
      recorder.onerror = () => reject(new Error('MediaRecorder failed'));
    });

    state = 'recording';
    recorder.start();
    let frameCount = 0;
    let hasStarted = false;
    recorder.onstart = () => (hasStarted = true);
    const timer = setInterval(() => {
      drawFrame(canvas, scene, getOptics());
      if (hasStarted) frameCount += 1;
      if (state === 'stopping' && frameCount >= MIN_FRAME_COUNT)
        recorder.stop();
    }, FRAME_INTERVAL_MS);

    try {
      return await writeCacheFile(await clip, 'mp4');
    } finally {
      clearInterval(timer);
      state = 'idle';
    }
  }

  function stopRecording() {
    if (state === 'recording') state = 'stopping';
  }

  return {recordVideo, stopRecording};
}
