/** Turns a look and edits into one shader pass. */

import {getLook, type Rgb} from '@/constants/looks';
import type {RenderPlan} from '@/services/capabilities/capture';
import type {Size} from '@/services/capabilities/media';

import {NO_EDITS, type Adjustments} from './edits';
import {getOutputRect, getSourceTransform} from './geometry';

export const DEVELOPED_QUALITY = 0.92;

const GRAINS_ON_LONG_EDGE = 2000;

const SHADER_SOURCE = `
uniform shader source;
uniform float3x3 toSource;
uniform float3 tint;
uniform float3 blackLevel;
uniform float saturation;
uniform float contrast;
uniform float grain;
uniform float grainSize;

float getNoise(float2 cell) {
  float2 seed = fract(cell * float2(0.13717, 0.27191));
  seed += dot(seed, seed.yx + 27.41);
  return fract(seed.x * seed.y) - 0.5;
}

half4 main(float2 position) {
  float3 point = toSource * float3(position, 1);
  float3 color = source.eval(point.xy / point.z).rgb;
  float luma = dot(color, float3(0.2126, 0.7152, 0.0722));
  color = saturate(mix(float3(luma), color, saturation));

  // The weight is 0 at black and at white, which therefore stay as they are.
  float3 midtoneWeight = color * (1 - color);
  float noise = 4 * grain * getNoise(floor(position / grainSize));
  color += midtoneWeight * (contrast * (2 * color - 1) + 2 * tint - 1 + noise);
  return half4(mix(blackLevel, float3(1), color), 1);
}`;

function toChannels(color: Rgb | null, neutralValue: number): number[] {
  return color
    ? color.map(channel => channel / 255)
    : [neutralValue, neutralValue, neutralValue];
}

export function createRenderPlan(
  source: Size,
  adjustments: Adjustments,
): RenderPlan {
  const look = getLook(adjustments.look);
  const edits = adjustments.edits ?? NO_EDITS;
  const {width, height} = getOutputRect(source, edits);
  const longEdge = Math.max(source.width, source.height);
  return {
    width,
    height,
    quality: DEVELOPED_QUALITY,
    shaderSource: SHADER_SOURCE,
    // In the order of the shader's declarations.
    uniforms: [
      ...getSourceTransform(source, edits),
      ...toChannels(look.tint, 0.5),
      ...toChannels(look.blackLevel, 0),
      look.saturation,
      look.contrast,
      look.grain,
      Math.max(1, Math.round(longEdge / GRAINS_ON_LONG_EDGE)),
    ],
  };
}
