import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type {PlanPart} from '@/services/capabilities/exports';
import type {ByteRange} from '@/services/capabilities/storage';

import {getRangeEnd} from '../../containers/byteReader';
import type {IsoBox} from '../../containers/isoBoxes';
import {
  encodeLatin1,
  encodeUint32,
  encodeUints,
  getTotalLength,
} from '../encoding';
import {UncleanableFileError} from '../outputMetadata';

export const MEDIA_HEADER_BYTES = 16;

export function createBox(type: string, parts: PlanPart[]): PlanPart[] {
  return [
    encodeUint32(getTotalLength(parts) + 8),
    encodeLatin1(type),
    ...parts,
  ];
}

/** An `mdat` box with a 64-bit size. */
export function createMediaBox(samples: ByteRange[]): PlanPart[] {
  const size = encodeUints(8, [getTotalLength(samples) + MEDIA_HEADER_BYTES]);
  return [encodeUint32(1), encodeLatin1('mdat'), size, ...samples];
}

/** An `hdlr` box with an empty name. Only QuickTime has a `componentType`. */
export function createHandlerBox(
  handlerType: string,
  componentType = '\0\0\0\0',
): PlanPart[] {
  return createBox('hdlr', [
    encodeUint32(0),
    encodeLatin1(componentType + handlerType),
    new Uint8Array(13),
  ]);
}

export function filterBoxes(boxes: IsoBox[], ...types: string[]): IsoBox[] {
  return boxes.filter(box => types.includes(box.type));
}

export function copyBoxes(boxes: IsoBox[], ...types: string[]): ByteRange[] {
  return filterBoxes(boxes, ...types).map(box => box.range);
}

/** A damaged table could otherwise copy a location box as if it were samples. */
export function assertInMediaData(samples: ByteRange[], boxes: IsoBox[]): void {
  const payloads = filterBoxes(boxes, 'mdat').map(box => box.payload);
  for (const range of samples) {
    const payload = payloads[sortedLastIndexBy(payloads, range, 'offset') - 1];
    if (!payload || getRangeEnd(range) > getRangeEnd(payload)) {
      throw new UncleanableFileError(`Offset ${range.offset} is outside mdat`);
    }
  }
  if (getTotalLength(samples) > getTotalLength(payloads)) {
    throw new UncleanableFileError('The samples are larger than mdat');
  }
}
