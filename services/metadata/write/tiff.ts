/** Encodes the big-endian TIFF structure that holds EXIF. */

import {concatBytes} from '../containers/bytes';
import {
  encodeLatin1,
  encodeUint16,
  encodeUint32,
  padToEvenLength,
  truncateUtf8,
} from './encoding';

const FIELD_TYPES = {
  byte: {id: 1, width: 1},
  ascii: {id: 2, width: 1},
  short: {id: 3, width: 2},
  long: {id: 4, width: 4},
  rational: {id: 5, width: 8},
  undefined: {id: 7, width: 1},
};

const HEADER_LENGTH = 8;
const ENTRY_LENGTH = 12;
const INLINE_LENGTH = 4;
// Keeps EXIF inside one JPEG segment. XMP has the whole text.
const MAX_TEXT_BYTES = 2000;

type ValueField = {
  tag: number;
  type: keyof typeof FIELD_TYPES;
  data: Uint8Array;
};
type DirectoryField = {tag: number; fields: TiffField[]};

/** Null stands for an absent value. Fields are listed in order of their tags. */
export type TiffField = ValueField | DirectoryField | null;

export function createTextField(tag: number, text: string | null): TiffField {
  if (!text) return null;
  const bytes = truncateUtf8(text, MAX_TEXT_BYTES);
  return {tag, type: 'ascii', data: concatBytes([bytes, Uint8Array.of(0)])};
}

export function createShortField(tag: number, value: number): TiffField {
  return {tag, type: 'short', data: encodeUint16(value)};
}

export function createLongField(tag: number, value: number): ValueField {
  return {tag, type: 'long', data: encodeUint32(value)};
}

export function createRationalField(
  tag: number,
  ...fractions: [numerator: number, denominator: number][]
): TiffField {
  return {tag, type: 'rational', data: encodeUint32(...fractions.flat())};
}

function encodeEntry({tag, type, data}: ValueField, value: Uint8Array) {
  const {id, width} = FIELD_TYPES[type];
  return concatBytes([
    encodeUint16(tag, id),
    encodeUint32(data.length / width),
    value,
    new Uint8Array(INLINE_LENGTH - value.length),
  ]);
}

/** The directory at `offset`, then its long values and its subdirectories. */
function encodeDirectory(allFields: TiffField[], offset: number): Uint8Array {
  const fields = allFields.filter(field => field !== null);
  const values: Uint8Array[] = [];
  let valueOffset = offset + 2 + fields.length * ENTRY_LENGTH + 4;

  function appendValue(data: Uint8Array) {
    const paddedData = padToEvenLength(data);
    values.push(paddedData);
    valueOffset += paddedData.length;
    return valueOffset - paddedData.length;
  }

  const entries = fields.map(field => {
    if ('fields' in field) {
      const subdirectory = encodeDirectory(field.fields, valueOffset);
      const pointer = createLongField(field.tag, appendValue(subdirectory));
      return encodeEntry(pointer, pointer.data);
    }
    return field.data.length <= INLINE_LENGTH
      ? encodeEntry(field, field.data)
      : encodeEntry(field, encodeUint32(appendValue(field.data)));
  });
  // A zero link: no directory follows, so there is no thumbnail.
  const link = encodeUint32(0);
  return concatBytes([
    encodeUint16(fields.length),
    ...entries,
    link,
    ...values,
  ]);
}

export function encodeTiff(fields: TiffField[]): Uint8Array {
  return concatBytes([
    encodeLatin1('MM\0*'),
    encodeUint32(HEADER_LENGTH),
    encodeDirectory(fields, HEADER_LENGTH),
  ]);
}
