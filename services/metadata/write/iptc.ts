/** IPTC-IIM in UTF-8, inside the Photoshop resources of a JPEG. */

import {md5} from '@noble/hashes/legacy';
import takeWhile from 'lodash/takeWhile';

import {concatBytes} from '../containers/bytes';
import {
  encodeLatin1,
  encodeUint16,
  encodeUint32,
  encodeUtf8,
  padToEvenLength,
  truncateUtf8,
} from './encoding';
import {splitTimestamp, type OutputMetadata} from './outputMetadata';

const DATASETS = {
  envelopeVersion: {record: 1, id: 0, maxLength: 2},
  characterSet: {record: 1, id: 90, maxLength: 32},
  applicationVersion: {record: 2, id: 0, maxLength: 2},
  objectName: {record: 2, id: 5, maxLength: 64},
  keyword: {record: 2, id: 25, maxLength: 64},
  dateCreated: {record: 2, id: 55, maxLength: 8},
  timeCreated: {record: 2, id: 60, maxLength: 11},
  byline: {record: 2, id: 80, maxLength: 32},
  city: {record: 2, id: 90, maxLength: 32},
  state: {record: 2, id: 95, maxLength: 32},
  country: {record: 2, id: 101, maxLength: 64},
  credit: {record: 2, id: 110, maxLength: 32},
  source: {record: 2, id: 115, maxLength: 32},
  copyright: {record: 2, id: 116, maxLength: 128},
  caption: {record: 2, id: 120, maxLength: 2000},
};

const DATASET_MARKER = 0x1c;
const VERSION = '\0\x04';
const UTF8_ESCAPE = '\x1b%G';
const IPTC_RESOURCE_ID = 0x0404;
const DIGEST_RESOURCE_ID = 0x0425;
// Keeps the resources inside one JPEG segment. XMP has every keyword.
const MAX_KEYWORD_BYTES = 60_000;

type DatasetName = keyof typeof DATASETS;

function encodeDataset(name: DatasetName, text?: string | null) {
  if (!text) return new Uint8Array(0);
  const {record, id, maxLength} = DATASETS[name];
  const value = truncateUtf8(text, maxLength);
  const header = Uint8Array.of(DATASET_MARKER, record, id);
  return concatBytes([header, encodeUint16(value.length), value]);
}

/** Empty if `text` would be truncated. */
function encodeWholeDataset(name: DatasetName, text: string | null) {
  const fits = encodeUtf8(text ?? '').length <= DATASETS[name].maxLength;
  return encodeDataset(name, fits ? text : null);
}

function encodeKeywords(keywords: string[]) {
  // A truncated keyword would be read as a second one beside XMP's.
  const datasets = keywords.map(keyword =>
    encodeWholeDataset('keyword', keyword),
  );
  let byteCount = 0;
  return takeWhile(
    datasets,
    dataset => (byteCount += dataset.length) <= MAX_KEYWORD_BYTES,
  );
}

function encodeIptc(metadata: OutputMetadata) {
  const {date, time, utcOffset} = splitTimestamp(metadata.capturedAt);
  // This dataset has no form without an offset.
  const zonedTime = utcOffset && (time + utcOffset).replaceAll(':', '');
  return concatBytes([
    encodeDataset('envelopeVersion', VERSION),
    encodeDataset('characterSet', UTF8_ESCAPE),
    encodeDataset('applicationVersion', VERSION),
    encodeDataset('objectName', metadata.title),
    ...encodeKeywords(metadata.keywords),
    encodeDataset('dateCreated', date.replaceAll('-', '')),
    encodeDataset('timeCreated', zonedTime),
    encodeDataset('byline', metadata.photographer),
    encodeDataset('city', metadata.area.city),
    encodeDataset('state', metadata.area.state),
    encodeDataset('country', metadata.area.country),
    encodeDataset('credit', metadata.credit),
    encodeWholeDataset('source', metadata.sourceText),
    encodeDataset('copyright', metadata.copyright),
    encodeDataset('caption', metadata.caption),
  ]);
}

function encodeResource(id: number, data: Uint8Array) {
  return concatBytes([
    encodeLatin1('8BIM'),
    // The second value is the resource's empty name.
    encodeUint16(id, 0),
    encodeUint32(data.length),
    padToEvenLength(data),
  ]);
}

/** The digest tells readers that XMP is current, so its whole texts win. */
export function encodePhotoshopResources(metadata: OutputMetadata): Uint8Array {
  const iptc = encodeIptc(metadata);
  return concatBytes([
    encodeResource(IPTC_RESOURCE_ID, iptc),
    encodeResource(DIGEST_RESOURCE_ID, md5(iptc)),
  ]);
}
