import NativeStreams, {type PlanSegment} from '@/modules/file-streams';
import type {FileStreams, PlanPart} from '@/services/capabilities/exports';
import {concatBytes} from '@/services/metadata/containers/bytes';

function toSegments(parts: PlanPart[]): PlanSegment[] {
  let byteCount = 0;
  return parts.map(part => {
    const {length} = part;
    if ('offset' in part)
      return {fromSource: true, offset: part.offset, length};
    byteCount += length;
    return {fromSource: false, offset: byteCount - length, length};
  });
}

export const streams: FileStreams = {
  writePlan(uri, position, {sourceUri, parts}) {
    // All new bytes cross to the native side as one array.
    const bytes = concatBytes(parts.filter(part => 'buffer' in part));
    const segments = toSegments(parts);
    return NativeStreams.writePlan(uri, position, sourceUri, bytes, segments);
  },
  computeCrc32: (uri, {offset, length}) =>
    NativeStreams.computeCrc32(uri, offset, length),
};
