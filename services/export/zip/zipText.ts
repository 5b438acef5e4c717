/** The parts of a ZIP header that are still encoded as DOS did. */

import {decodeUtf8} from '@/services/metadata/containers/bytes';

import {DOS_EPOCH_YEAR} from './zipFormat';

/** Bytes 128 to 255 of code page 850, whose accented letters include those of 437. */
const DOS_CHARACTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´ ±‗¾¶§÷¸°¨·¹³²■ ';

/** Windows Explorer writes names in a DOS code page. Other tools write UTF-8. */
export function decodeEntryName(bytes: Uint8Array): string {
  const name = decodeUtf8(bytes);
  if (!name.includes('\ufffd')) return name;
  return Array.from(
    bytes,
    byte => DOS_CHARACTERS[byte - 128] ?? String.fromCharCode(byte),
  ).join('');
}

/** `value` has the local date in its high half, and the time in its low half. */
export function decodeDosTime(value: number): number | undefined {
  const getBits = (shift: number, count: number) =>
    (value >>> shift) & (2 ** count - 1);
  if (getBits(25, 7) === 0) return undefined;
  return new Date(
    DOS_EPOCH_YEAR + getBits(25, 7),
    getBits(21, 4) - 1,
    getBits(16, 5),
    getBits(11, 5),
    getBits(5, 6),
    getBits(0, 5) * 2,
  ).getTime();
}
