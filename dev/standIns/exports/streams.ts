import {createCRC32} from 'hash-wasm';
import once from 'lodash/once';
import pLimit from 'p-limit';

import type {BytePlan, FileStreams} from '@/services/capabilities/exports';
import type {ByteRange} from '@/services/capabilities/storage';

import {getFreeBytes, readBlob} from '../storage/blobs';
import {openFile} from '../storage/opfs';

const getWorker = once(() => new Worker('/plan-worker.js'));

function sliceBlob(blob: Blob, {offset, length}: ByteRange): Blob {
  if (offset + length > blob.size) {
    throw new Error(`The file ends before offset ${offset + length}`);
  }
  return blob.slice(offset, offset + length);
}

async function toBlob({sourceUri, parts}: BytePlan): Promise<Blob> {
  const source = sourceUri === null ? new Blob() : await readBlob(sourceUri);
  return new Blob(
    parts.map(part =>
      'offset' in part ? sliceBlob(source, part) : (part as BlobPart),
    ),
  );
}

const unqueuedStreams: FileStreams = {
  async writePlan(uri, position, plan) {
    const blob = await toBlob(plan);
    if (blob.size > getFreeBytes()) {
      throw new Error(`ENOSPC: cannot write ${blob.size} bytes to ${uri}`);
    }
    const handle = await openFile(uri, true);
    const {port1, port2} = new MessageChannel();
    await new Promise<void>((resolve, reject) => {
      port1.onmessage = ({data: error}: MessageEvent<Error | null>) =>
        error ? reject(error) : resolve();
      getWorker().postMessage({handle, position, blob}, [port2]);
    }).finally(() => port1.close());
  },

  async computeCrc32(uri, range) {
    const hasher = await createCRC32();
    const sink = new WritableStream<Uint8Array>({
      write: chunk => void hasher.update(chunk),
    });
    await sliceBlob(await readBlob(uri), range)
      .stream()
      .pipeTo(sink);
    return parseInt(hasher.digest(), 16);
  },
};

// The browser cannot read or write a file while another call is writing it.
const enqueue = pLimit(1);

export const streams: FileStreams = {
  writePlan: (...args) => enqueue(() => unqueuedStreams.writePlan(...args)),
  computeCrc32: (...args) =>
    enqueue(() => unqueuedStreams.computeCrc32(...args)),
};
