import {loadSkia} from '../../support/nodeSkia';

export const Skia = {};

/** WebAssembly loads asynchronously, so a test that draws awaits this first. */
export async function installSkia() {
  Object.assign(Skia, await loadSkia());
}
