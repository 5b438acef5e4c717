import type {PlanPart} from '@/services/capabilities/exports';

import type {Position} from '../../read/fields';
import {encodeLatin1, encodeUint16, encodeUint32} from '../encoding';
import {splitTimestamp, type OutputMetadata} from '../outputMetadata';
import {createBox, createHandlerBox} from './boxes';

const DATA_TYPE_UTF8 = 1;
const LANGUAGE_ENGLISH = 0x15c7;

function formatSignedDegrees(degrees: number, digitCount: number) {
  const digits = Math.abs(degrees).toFixed(5);
  return (degrees < 0 ? '-' : '+') + digits.padStart(digitCount + 6, '0');
}

/** "+41.15960-008.65970/" */
function formatIso6709({lat, lng}: Position) {
  return `${formatSignedDegrees(lat, 2)}${formatSignedDegrees(lng, 3)}/`;
}

/** The `meta` box from which Apple's apps take a video's date and position. */
export function createAppleKeysBox(metadata: OutputMetadata): PlanPart[] {
  const {date, time, utcOffset} = splitTimestamp(metadata.capturedAt);
  const entries = Object.entries({
    creationdate: `${date}T${time}${utcOffset.replace(':', '')}`,
    ...(metadata.position && {
      'location.ISO6709': formatIso6709(metadata.position),
    }),
  });
  const keys = entries.flatMap(([key]) =>
    createBox('mdta', [encodeLatin1(`com.apple.quicktime.${key}`)]),
  );
  // The type of a value's box is the index, from 1, of its key.
  const values = entries.flatMap(([, value], index) =>
    createBox(
      String.fromCharCode(0, 0, 0, index + 1),
      createBox('data', [encodeUint32(DATA_TYPE_UTF8, 0), encodeLatin1(value)]),
    ),
  );
  return createBox('meta', [
    ...createHandlerBox('mdta'),
    ...createBox('keys', [encodeUint32(0, entries.length), ...keys]),
    ...createBox('ilst', values),
  ]);
}

/** The user data box from which Android takes a video's position. */
export function createPositionBox(position: Position): PlanPart[] {
  const text = encodeLatin1(formatIso6709(position));
  return createBox('©xyz', [encodeUint16(text.length, LANGUAGE_ENGLISH), text]);
}
