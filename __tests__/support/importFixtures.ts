/** Generated stills and XMP, as cameras and desktop tools write them. */

import escape from 'lodash/escape';
import sharp from 'sharp';

import {XMP_NAMESPACES} from '@/services/metadata/read/xmpProperties';

/** 64×48 and transparent, with a red top-left quarter. `seed` varies the red. */
export function drawMarker(seed = 0) {
  const quarter = `<rect width="32" height="24" fill="rgb(255,${seed * 4},0)"/>`;
  return sharp(Buffer.from(`<svg width="64" height="48">${quarter}</svg>`));
}

export function createMarkerJpeg(seed = 0, xmp?: string) {
  const image = drawMarker(seed).jpeg();
  return (xmp ? image.withXmp(xmp) : image).toBuffer();
}

/** Strings become attributes, and arrays become bags. */
export function createXmp(properties: Record<string, string | string[]>) {
  const attributes = Object.entries(XMP_NAMESPACES).map(
    ([prefix, uri]) => `xmlns:${prefix}="${uri}"`,
  );
  const values: string[] = [];
  const elements: string[] = [];
  for (const [name, value] of Object.entries(properties)) {
    if (typeof value === 'string') {
      values.push(`${name}="${escape(value)}"`);
    } else {
      const entries = value.map(text => `<rdf:li>${escape(text)}</rdf:li>`);
      elements.push(
        `<${name}><rdf:Bag>${entries.join('')}</rdf:Bag></${name}>`,
      );
    }
  }
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF ${attributes.join(' ')}>
<rdf:Description ${values.join(' ')}>${elements.join('\n')}</rdf:Description>
</rdf:RDF>
</x:xmpmeta>`;
}

export const MONTEVIDEO_EXIF = {
  IFD2: {DateTimeOriginal: '2024:01:31 23:30:00', OffsetTimeOriginal: '-03:00'},
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '34/1 45/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '56/1 15/1 0/1',
  },
};
