import sharp from 'sharp';

/** `image` is the content of a picture file. */
export const clipboard = {image: null as Buffer | null};

/** Like the library, re-encodes the picture and drops its metadata. */
export async function getImageAsync({format}) {
  if (!clipboard.image) return null;
  const content = await sharp(clipboard.image).toFormat(format).toBuffer();
  return {data: `data:image/${format};base64,${content.toString('base64')}`};
}
