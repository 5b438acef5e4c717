/** A JPEG segment holds 64 KB, so what does not fit goes into Extended XMP. */

import {md5} from '@noble/hashes/legacy';
import {bytesToHex} from '@noble/hashes/utils';
import partition from 'lodash/partition';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import {concatBytes} from '../containers/bytes';
import {JPEG_SIGNATURES} from '../containers/jpeg';
import {encodeLatin1, encodeUint32, encodeUtf8} from './encoding';
import type {OutputMetadata} from './outputMetadata';
import {
  encodeXmpPacket,
  formatXmpDocument,
  formatXmpText,
  listXmpProperties,
} from './xmp';

// Leaves room for a segment's signature and the packet's wrapper.
const MAX_CONTENT_BYTES = 64_000;

function encodeStandardPayload(properties: string[]) {
  const signature = encodeLatin1(JPEG_SIGNATURES.xmp);
  return concatBytes([signature, encodeXmpPacket(properties)]);
}

/** The payloads of the APP1 segments that hold `metadata` as XMP. */
export function encodeXmpPayloads(metadata: OutputMetadata): Uint8Array[] {
  let byteCount = 0;
  const [standardProperties, extendedProperties] = partition(
    sortBy(listXmpProperties(metadata), property => property.length),
    property => (byteCount += encodeUtf8(property).length) <= MAX_CONTENT_BYTES,
  );
  if (extendedProperties.length === 0) {
    return [encodeStandardPayload(standardProperties)];
  }

  const extension = encodeUtf8(formatXmpDocument(extendedProperties));
  const guid = bytesToHex(md5(extension)).toUpperCase();
  const link = formatXmpText('xmpNote:HasExtendedXMP', guid);
  return [
    encodeStandardPayload([...standardProperties, link]),
    ...range(0, extension.length, MAX_CONTENT_BYTES).map(offset =>
      concatBytes([
        encodeLatin1(JPEG_SIGNATURES.extendedXmp + guid),
        encodeUint32(extension.length, offset),
        extension.subarray(offset, offset + MAX_CONTENT_BYTES),
      ]),
    ),
  ];
}
