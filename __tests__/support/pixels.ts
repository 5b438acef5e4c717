import sharp from 'sharp';

/** A JPEG of SVG `shapes` on white. */
export function drawJpeg(width: number, height: number, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({background: 'white'})
    .jpeg({quality: 100, chromaSubsampling: '4:4:4'})
    .toBuffer();
}

export async function decodePicture(jpeg: Uint8Array) {
  const {data, info} = await sharp(Buffer.from(jpeg))
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;

  function getPixel(x: number, y: number): number[] {
    const offset = (Math.floor(y) * width + Math.floor(x)) * channels;
    return [...data.subarray(offset, offset + 3)];
  }

  return {width, height, getPixel};
}
