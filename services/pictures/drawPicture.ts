/** Skia's calls block, so these are worklets, run on a thread of their own. */

import type {
  BlendMode,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  TileMode,
} from '@shopify/react-native-skia';

import type {RenderPlan} from '@/services/capabilities/capture';

// Importing the enums as values would load the native library.
const CLAMP: TileMode.Clamp = 0;
const REPEAT: TileMode.Repeat = 1;
const LINEAR: FilterMode.Linear = 1;
const NO_MIPMAP: MipmapMode.None = 0;
const SCREEN: BlendMode.Screen = 14;
const OVERLAY: BlendMode.Overlay = 15;
const SOFT_LIGHT: BlendMode.SoftLight = 21;
const JPEG: ImageFormat.JPEG = 3;

const GRAIN_TILE_SIZE = 256;
// prettier-ignore
const RED_TO_OPAQUE_GREY = [
  1, 0, 0, 0, 0,
  1, 0, 0, 0, 0,
  1, 0, 0, 0, 0,
  0, 0, 0, 0, 1,
];

export type SkiaApi = typeof Skia;

type Resource = {dispose(): void};
type Context = {
  skia: SkiaApi;
  /** Disposes of `resource` at the end. Throws for the null of a failed call. */
  trackResource: <Value extends Resource>(resource: Value | null) => Value;
};

function drawPhoto(
  {skia, trackResource}: Context,
  canvas: SkCanvas,
  image: SkImage,
  plan: RenderPlan,
) {
  'worklet';
  const paint = trackResource(skia.Paint());
  paint.setShader(
    trackResource(image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NO_MIPMAP)),
  );
  paint.setColorFilter(
    trackResource(skia.ColorFilter.MakeMatrix(plan.colorMatrix)),
  );
  canvas.save();
  canvas.concat(plan.transform);
  canvas.drawPaint(paint);
  if (plan.contrast > 0) {
    // Overlaying a picture on itself is an S-curve.
    paint.setBlendMode(OVERLAY);
    paint.setAlphaf(plan.contrast);
    canvas.drawPaint(paint);
  }
  canvas.restore();
}

/** Noise is slow to compute, so one tile of it is repeated. */
function drawGrain(
  {skia, trackResource}: Context,
  canvas: SkCanvas,
  {grain, grainFrequency}: RenderPlan,
) {
  'worklet';
  const noisePaint = trackResource(skia.Paint());
  noisePaint.setShader(
    trackResource(
      skia.Shader.MakeFractalNoise(grainFrequency, grainFrequency, 1, 0, 0, 0),
    ),
  );
  noisePaint.setColorFilter(
    trackResource(skia.ColorFilter.MakeMatrix(RED_TO_OPAQUE_GREY)),
  );
  const surface = trackResource(
    skia.Surface.Make(GRAIN_TILE_SIZE, GRAIN_TILE_SIZE),
  );
  surface.getCanvas().drawPaint(noisePaint);
  const tile = trackResource(surface.makeImageSnapshot());

  const paint = trackResource(skia.Paint());
  paint.setShader(
    trackResource(tile.makeShaderOptions(REPEAT, REPEAT, LINEAR, NO_MIPMAP)),
  );
  paint.setBlendMode(OVERLAY);
  paint.setAlphaf(grain);
  canvas.drawPaint(paint);
}

/** Decodes `jpeg`, draws it as `plan` says and encodes the result. */
export function drawPicture(
  skia: SkiaApi,
  jpeg: Uint8Array,
  plan: RenderPlan,
): Uint8Array {
  'worklet';
  const {width, height, tint, blackLevel} = plan;
  const resources: Resource[] = [];

  function trackResource<Value extends Resource>(resource: Value | null) {
    if (!resource)
      throw new Error(
        `Skia could not decode or allocate a ${width}×${height} picture`,
      );
    resources.unshift(resource);
    return resource;
  }

  try {
    const data = trackResource(skia.Data.fromBytes(jpeg));
    const image = trackResource(skia.Image.MakeImageFromEncoded(data));
    // A CPU surface, because iOS refuses GPU work in the background.
    const surface = trackResource(skia.Surface.Make(width, height));
    const canvas = surface.getCanvas();
    drawPhoto({skia, trackResource}, canvas, image, plan);
    if (tint) canvas.drawColor(skia.Color(tint), SOFT_LIGHT);
    if (blackLevel) canvas.drawColor(skia.Color(blackLevel), SCREEN);
    if (plan.grain > 0) drawGrain({skia, trackResource}, canvas, plan);
    const snapshot = trackResource(surface.makeImageSnapshot());
    return snapshot.encodeToBytes(JPEG, Math.round(plan.quality * 100));
  } finally {
    resources.forEach(resource => resource.dispose());
  }
}
