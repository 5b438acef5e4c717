/**
 * A pinhole camera that shares no code with the app's geometry. A camera is
 * `{roll, pitch, focalLength, width, height}`, in degrees, 35 mm terms and pixels.
 */

import sharp from 'sharp';

import {drawFacade} from './facades';

export const TILTED_CAMERA = {
  width: 800,
  height: 600,
  roll: 3,
  pitch: 18,
  focalLength: 26,
};

const toRadians = degrees => (degrees * Math.PI) / 180;

function rotate(first, second, degrees) {
  const [cos, sin] = [
    Math.cos(toRadians(degrees)),
    Math.sin(toRadians(degrees)),
  ];
  return [first * cos - second * sin, first * sin + second * cos];
}

function getFocalPixels({focalLength, width, height}) {
  return (focalLength * Math.hypot(width, height)) / Math.hypot(36, 24);
}

/** The direction that a pixel sees: x rightwards, y downwards and z forwards. */
function castRay(camera, pixelX, pixelY) {
  const {width, height, roll, pitch} = camera;
  const [x, y] = rotate(pixelX - width / 2, pixelY - height / 2, roll);
  return [x, ...rotate(y, getFocalPixels(camera), pitch)];
}

/** Where a pixel's ray meets the wall at z = 1, from where the centre's does. */
function projectToWall(camera, pixelX, pixelY) {
  const [x, y, z] = castRay(camera, pixelX, pixelY);
  return [x / z, y / z + Math.tan(toRadians(camera.pitch))];
}

function projectToPixel(camera, wallX, wallY) {
  const {width, height, roll, pitch} = camera;
  const [y, z] = rotate(wallY - Math.tan(toRadians(pitch)), 1, -pitch);
  const [pixelX, pixelY] = rotate(wallX, y, -roll).map(
    value => (value * getFocalPixels(camera)) / z,
  );
  return [pixelX + width / 2, pixelY + height / 2];
}

function listCorners({width, height}) {
  return [0, width].flatMap(x => [0, height].map(y => [x, y]));
}

/** The wall picture's pixels in one unit, when it just fills the frame. */
function getWallScale(camera, wall) {
  const scales = listCorners(camera)
    .map(corner => projectToWall(camera, ...corner))
    .flatMap(([x, y]) => [(wall.width / 2 - 2) / x, (wall.height / 2 - 2) / y]);
  return Math.min(...scales.map(Math.abs));
}

export function pickCamera(random, size) {
  return {
    ...size,
    roll: random.nextFloat(-6, 6),
    pitch: random.nextFloat(-25, 25),
    focalLength: random.pickOne([24, 26, 28, 35]),
  };
}

/** The JPEG that `camera` takes of `picture`, which hangs on an upright wall. */
export async function photographWall(picture, camera) {
  const {data, info: wall} = await sharp(picture)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = camera;
  const scale = getWallScale(camera, wall);
  const centreX = wall.width / 2 - 0.5;
  const horizonY =
    wall.height / 2 - 0.5 + scale * Math.tan(toRadians(camera.pitch));
  const origin = castRay(camera, 0, 0);
  const [stepX, stepY, stepZ] = castRay(camera, 1, 0).map(
    (value, axis) => value - origin[axis],
  );
  const pixels = Buffer.alloc(width * height * 3);

  for (let row = 0, offset = 0; row < height; row++) {
    const [startX, startY, startZ] = castRay(camera, 0.5, row + 0.5);
    for (let column = 0; column < width; column++) {
      const distance = scale / (startZ + column * stepZ);
      const x = centreX + (startX + column * stepX) * distance;
      const y = horizonY + (startY + column * stepY) * distance;
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      let upper = (Math.floor(y) * wall.width + Math.floor(x)) * 3;
      for (const end = upper + 3; upper < end; upper++) {
        const lower = upper + wall.width * 3;
        const above = data[upper] + (data[upper + 3] - data[upper]) * weightX;
        const below = data[lower] + (data[lower + 3] - data[lower]) * weightX;
        pixels[offset++] = above + (below - above) * weightY + 0.5;
      }
    }
  }
  return sharp(pixels, {raw: {width, height, channels: 3}})
    .withExif({IFD2: {FocalLengthIn35mmFilm: String(camera.focalLength)}})
    .jpeg({quality: 85})
    .toBuffer();
}

/**
 * The worst lean, in degrees, of the verticals through the frame's corners once
 * a photo by `camera` is corrected by `estimate`, a roll and a pitch. `original`
 * is the camera that took the picture on the wall, if that leans itself.
 */
export function measureLean(
  camera,
  estimate,
  original = {...camera, roll: 0, pitch: 0},
) {
  const scale = getWallScale(camera, original);
  const centre = [original.width / 2, original.height / 2];
  const toOriginal = point =>
    point.map((value, axis) => centre[axis] + value * scale);
  const fromOriginal = pixel =>
    pixel.map((value, axis) => (value - centre[axis]) / scale);

  const leans = listCorners(camera).map(corner => {
    const [x, y] = projectToWall(
      original,
      ...toOriginal(projectToWall(camera, ...corner)),
    );
    const pixelBelow = projectToPixel(
      camera,
      ...fromOriginal(projectToPixel(original, x, y + 0.01)),
    );
    const [top, bottom] = [corner, pixelBelow].map(pixel =>
      projectToWall({...camera, ...estimate}, ...pixel),
    );
    return Math.abs(Math.atan2(bottom[0] - top[0], bottom[1] - top[1]));
  });
  return (Math.max(...leans) * 180) / Math.PI;
}

export async function photographFacade(camera = {}) {
  return photographWall(await drawFacade(3, 1000), {
    ...TILTED_CAMERA,
    ...camera,
  });
}
