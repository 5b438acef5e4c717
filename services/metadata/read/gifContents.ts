import type {ByteReader} from '../containers/byteReader';
import {toDataView} from '../containers/bytes';
import type {ContainerContents} from './fields';

export async function readGifContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  const screen = toDataView(await reader.read({offset: 6, length: 4}));
  return {
    size: {width: screen.getUint16(0, true), height: screen.getUint16(2, true)},
  };
}
