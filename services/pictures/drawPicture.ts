import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import type {RenderPlan} from '@/services/capabilities/capture';

// Importing the enums as values would load the native library.
const TILE_MODE_CLAMP: TileMode.Clamp = 0;
const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
const MIPMAP_MODE_NONE: MipmapMode.None = 0;
const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;

export type SkiaApi = typeof Skia;

/**
 * Decodes `jpeg`, draws it through the plan's shader and encodes the result.
 * All three block, so this is a worklet that runs on a thread of its own.
 */
export function drawPicture(
  skia: SkiaApi,
  jpeg: Uint8Array,
  plan: RenderPlan,
): Uint8Array {
  'worklet';
  const resources: {dispose(): void}[] = [];

  // Skia reports a failure by returning null.
  function trackResource<Resource extends {dispose(): void}>(
    name: string,
    resource: Resource | null,
  ): Resource {
    if (!resource) throw new Error(`Skia could not create the ${name}`);
    resources.unshift(resource);
    return resource;
  }

  try {
    const data = trackResource('data', skia.Data.fromBytes(jpeg));
    const image = trackResource('image', skia.Image.MakeImageFromEncoded(data));
    const imageShader = trackResource(
      'image shader',
      image.makeShaderOptions(
        TILE_MODE_CLAMP,
        TILE_MODE_CLAMP,
        FILTER_MODE_LINEAR,
        MIPMAP_MODE_NONE,
      ),
    );
    const effect = trackResource(
      'runtime effect',
      skia.RuntimeEffect.Make(plan.shaderSource),
    );
    const shader = trackResource(
      'shader',
      effect.makeShaderWithChildren(plan.uniforms, [imageShader]),
    );
    const paint = trackResource('paint', skia.Paint());
    // A CPU surface, because iOS refuses GPU work in the background.
    const surface = trackResource(
      `${plan.width}×${plan.height} surface`,
      skia.Surface.Make(plan.width, plan.height),
    );
    paint.setShader(shader);
    surface.getCanvas().drawPaint(paint);
    const snapshot = trackResource('snapshot', surface.makeImageSnapshot());
    const quality = Math.round(plan.quality * 100);
    return snapshot.encodeToBytes(IMAGE_FORMAT_JPEG, quality);
  } finally {
    resources.forEach(resource => resource.dispose());
  }
}
