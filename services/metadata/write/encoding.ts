/** Building blocks for binary formats. */

import sumBy from 'lodash/sumBy';

import type {PlanPart} from '@/services/capabilities/exports';

import {concatBytes} from '../containers/bytes';

const ENCODER = new TextEncoder();

export function encodeUtf8(text: string): Uint8Array {
  return ENCODER.encode(text);
}

/** One byte a character, for signatures and four-character codes. */
export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

/** At most `maxLength` bytes, never ending inside a character. */
export function truncateUtf8(text: string, maxLength: number): Uint8Array {
  const bytes = encodeUtf8(text);
  let end = maxLength;
  while (((bytes[end] ?? 0) & 0xc0) === 0x80) end -= 1;
  return bytes.subarray(0, end);
}

/** Each of `values` as an unsigned big-endian integer of `width` bytes. */
export function encodeUints(width: number, values: number[]): Uint8Array {
  const bytes = new Uint8Array(width * values.length);
  values.forEach((value, valueIndex) => {
    for (let byteIndex = 0; byteIndex < width; byteIndex += 1) {
      // Division, because a shift would cut the value to 32 bits.
      bytes[valueIndex * width + byteIndex] =
        value / 256 ** (width - 1 - byteIndex);
    }
  });
  return bytes;
}

export function encodeUint16(...values: number[]): Uint8Array {
  return encodeUints(2, values);
}

export function encodeUint32(...values: number[]): Uint8Array {
  return encodeUints(4, values);
}

export function padToEvenLength(bytes: Uint8Array): Uint8Array {
  return concatBytes([bytes, new Uint8Array(bytes.length % 2)]);
}

export function getTotalLength(parts: PlanPart[]): number {
  return sumBy(parts, part => part.length);
}
