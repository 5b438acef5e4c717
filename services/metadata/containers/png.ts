import {
  assertInBounds,
  assertPartCount,
  getRangeEnd,
  type ByteReader,
  type ContainerPart,
} from './byteReader';
import {decodeSignature, toDataView} from './bytes';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

/** The keyword of the iTXt chunk that holds XMP. */
export const PNG_XMP_KEYWORD = 'XML:com.adobe.xmp';

export type PngChunk = ContainerPart & {type: string};

/** The chunks after the signature, through IEND. */
export async function listPngChunks(reader: ByteReader): Promise<PngChunk[]> {
  const chunks: PngChunk[] = [];
  let offset = PNG_SIGNATURE.length;
  while (chunks.at(-1)?.type !== 'IEND') {
    const header = await reader.read({offset, length: 8});
    const length = toDataView(header).getUint32(0);
    const chunk = {
      type: decodeSignature(header, 4, 4),
      range: {offset, length: length + 12},
      payload: {offset: offset + 8, length},
    };
    assertInBounds(chunk.range, reader.size);
    assertPartCount(chunks.push(chunk));
    offset = getRangeEnd(chunk.range);
  }
  return chunks;
}
