import {createVideoPlayer, type VideoPlayer} from 'expo-video';

import type {VideoFrame} from '@/services/capabilities/media';

import {consumeNativeObject, saveJpeg} from './saveJpeg';

const LOAD_TIMEOUT_MS = 15_000;

/** iOS returns no thumbnails until the player item has loaded. */
function waitUntilLoaded(player: VideoPlayer, uri: string): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const rejectLoad = (reason: string) =>
      reject(new Error(`Video ${uri} did not load: ${reason}`));
    timer = setTimeout(() => rejectLoad('timeout'), LOAD_TIMEOUT_MS);
    player.addListener('statusChange', ({status, error}) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') rejectLoad(error?.message ?? 'unknown error');
    });
  }).finally(() => clearTimeout(timer));
}

export async function extractFrame(uri: string): Promise<VideoFrame> {
  const player = createVideoPlayer({uri});
  try {
    await waitUntilLoaded(player, uri);
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error(`Video ${uri} has no frame at 0 s`);
    const image = await consumeNativeObject(frame, () =>
      saveJpeg(frame, {quality: 0.9}),
    );
    return {...image, durationSec: player.duration};
  } finally {
    player.release();
  }
}
