import {openByteReader} from '@/services/metadata/containers/byteReader';
import {readMetadata} from '@/services/metadata/readMetadata';

/** Reads `content` as a file. `onRead` receives the length of each read. */
export async function readTestMetadata(
  content: Uint8Array,
  onRead?: (length: number) => void,
) {
  const files = {
    getInfo: async () => ({size: content.length}),
    async readBytes(_uri, {offset, length}) {
      onRead?.(length);
      return content.subarray(offset, offset + length);
    },
  };
  return readMetadata(await openByteReader(files, 'file:///test'));
}
