import {loadView} from 'exifreader';
import once from 'lodash/once';
import pLimit from 'p-limit';

import type {ImageProcessor, RgbaImage} from '@/services/capabilities/media';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {detectFormat} from '@/services/metadata/formats';
import {readMetadata} from '@/services/metadata/readMetadata';

import {readBlob} from '../storage/blobs';
import {files} from '../storage/files';
import type {JpegBlob} from './drawJpeg';
import {saveJpeg} from './encodeJpeg';
import type {RenderOutput, RenderRequest, RenderResponse} from './imageWorker';

const getWorker = once(
  () => new Worker(new URL('./imageWorker', window.location.href)),
);

// One request at a time, so that a response needs no id.
const enqueueRequest = pLimit(1);

function sendRequest(request: RenderRequest): Promise<RenderResponse> {
  const worker = getWorker();
  return new Promise((resolve, reject) => {
    worker.onmessage = ({data}: MessageEvent<RenderResponse>) => resolve(data);
    worker.onerror = ({message}) => reject(new Error(message));
    worker.postMessage(request);
  });
}

async function readColorSpace(blob: Blob): Promise<PredefinedColorSpace> {
  const {icc} = loadView(new DataView(await blob.arrayBuffer()), {
    expanded: true,
    includeTags: {icc: true},
  });
  const profileName = icc?.['ICC Description']?.description;
  return profileName?.includes('P3') ? 'display-p3' : 'srgb';
}

async function renderInWorker(uri: string, output: RenderOutput) {
  const reader = await openByteReader(files, uri);
  const format = await detectFormat(reader);
  const blob = await readBlob(uri);
  const request = {
    blob,
    heicColorSpace: format === 'heic' ? await readColorSpace(blob) : null,
    // Chromium applies orientation to every format but WebP.
    orientation:
      format === 'webp' ? (await readMetadata(reader)).orientation : 1,
    output,
  };
  const response = await enqueueRequest(() => sendRequest(request));
  if ('error' in response) {
    throw new Error(`Image ${uri} did not decode: ${response.error}`);
  }
  return response;
}

export const images: ImageProcessor = {
  renderJpeg: async (uri, options) =>
    saveJpeg((await renderInWorker(uri, {kind: 'jpeg', options})) as JpegBlob),
  readPixels: async (uri, maxEdge) =>
    (await renderInWorker(uri, {kind: 'pixels', maxEdge})) as RgbaImage,
};
