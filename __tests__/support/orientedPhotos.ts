/** Photos that show, when upright, 120 × 80 pixels with a dark top left quarter. */

import sharp, {type Sharp} from 'sharp';

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

/** Where the dark quarter is stored, for EXIF orientations 1 to 4 and 5 to 8. */
const STORED_CORNERS = [
  ...['northwest', 'northeast', 'southeast', 'southwest'],
  ...['northwest', 'southwest', 'southeast', 'northeast'],
];

export function createOrientedJpeg(orientation: number): Promise<Buffer> {
  const [width, height] = orientation > 4 ? [80, 120] : [120, 80];
  // A tint of its own, so that a PDF cannot store two plates as one picture.
  const background = {r: 200, g: 180, b: 20 * orientation};
  const quarter = {
    width: width / 2,
    height: height / 2,
    channels: 3,
    background: 'black',
  };
  return sharp({create: {width, height, channels: 3, background}})
    .composite([
      {input: {create: quarter}, gravity: STORED_CORNERS[orientation - 1]},
    ])
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
}

export async function findDarkCorner(image: Sharp): Promise<string> {
  const levels = await image
    .resize(2, 2, {fit: 'fill'})
    .greyscale()
    .raw()
    .toBuffer();
  return CORNERS[levels.indexOf(Math.min(...levels))];
}
