import type {VideoFrame} from '@/services/capabilities/media';

import {encodeJpeg} from './encodeJpeg';

export async function extractFrame(uri: string): Promise<VideoFrame> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // A frame is drawable only after a seek.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = resolve;
    video.onerror = () =>
      reject(new Error(`Video ${uri} did not load: ${video.error?.message}`));
    video.preload = 'auto';
    video.src = uri;
  });
  const crop = {x: 0, y: 0, width: video.videoWidth, height: video.videoHeight};
  const image = await encodeJpeg(video, {crop, quality: 0.9});
  return {...image, durationSec: video.duration};
}
