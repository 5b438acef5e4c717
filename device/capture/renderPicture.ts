import {Skia} from '@shopify/react-native-skia';
import once from 'lodash/once';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';

import type {RenderPlan} from '@/services/capabilities/capture';
import {drawPicture} from '@/services/pictures/drawPicture';

const getRuntime = once(() => createWorkletRuntime({name: 'pictures'}));

/** `Skia` is a JSI host object, which worklets share between runtimes. */
export async function renderPicture(
  jpeg: Uint8Array,
  plan: RenderPlan,
): Promise<Uint8Array> {
  return runOnRuntimeAsync(getRuntime(), drawPicture, Skia, jpeg, plan);
}
