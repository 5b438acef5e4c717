import {throwIfCancelled} from './cancellation';

// Less than a frame, so that touches and scrolling are served in between.
const SLICE_MS = 10;

/** Awaited inside a long computation. Yields to the event loop when it is due. */
export type Yielder = () => Promise<void>;

/** The yielder rejects with `CancelledError` once `signal` has aborted. */
export function createYielder(signal?: AbortSignal): Yielder {
  let sliceStartMs = Date.now();
  return async () => {
    throwIfCancelled(signal);
    if (Date.now() - sliceStartMs < SLICE_MS) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
