import {assertInBounds} from './byteReader';
import {decodeSignature, decodeUtf8} from './bytes';

export type ByteCursor = ReturnType<typeof createByteCursor>;

/** Reads consecutive big-endian fields. Past the end is a `MalformedFileError`. */
export function createByteCursor(bytes: Uint8Array) {
  let offset = 0;

  function readBytes(length = bytes.length - offset): Uint8Array {
    assertInBounds({offset, length}, bytes.length);
    offset += length;
    return bytes.subarray(offset - length, offset);
  }

  return {
    readBytes,
    readUint: (byteCount: number) =>
      readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0),
    readFourCc: () => decodeSignature(readBytes(4), 0, 4),
    /** UTF-8 up to a null terminator or the end. */
    readString(): string {
      const terminatorIndex = bytes.indexOf(0, offset);
      if (terminatorIndex < 0) return decodeUtf8(readBytes());
      return decodeUtf8(
        readBytes(terminatorIndex + 1 - offset).subarray(0, -1),
      );
    },
  };
}
