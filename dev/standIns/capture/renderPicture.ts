import once from 'lodash/once';

import type {RenderPlan} from '@/services/capabilities/capture';

const getWorker = once(
  () => new Worker(new URL('./skiaWorker', window.location.href)),
);

export function renderPicture(
  jpeg: Uint8Array,
  plan: RenderPlan,
): Promise<Uint8Array> {
  const {port1: replyPort, port2: workerPort} = new MessageChannel();
  getWorker().postMessage({jpeg, plan}, [workerPort]);
  return new Promise((resolve, reject) => {
    replyPort.onmessage = ({data}: MessageEvent<Uint8Array | Error>) => {
      replyPort.close();
      if (data instanceof Error) reject(data);
      else resolve(data);
    };
  });
}
