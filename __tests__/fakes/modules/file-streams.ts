import {nodeStreams} from '../../support/nodeStreams';
import {resolveStreamUri} from '../contentProvider';
import {sandboxFiles} from '../phoneState';

export default {
  getFreeBytes: jest.fn(() => sandboxFiles.getFreeBytes()),
  copyFile: (sourceUri, destinationUri) =>
    sandboxFiles.copy(resolveStreamUri(sourceUri), destinationUri),
  computeSha256: sandboxFiles.computeHash,
  computeCrc32: (uri, offset, length) =>
    nodeStreams.computeCrc32(uri, {offset, length}),
  writePlan(uri, position, sourceUri, bytes, segments) {
    const parts = segments.map(({fromSource, offset, length}) =>
      fromSource ? {offset, length} : bytes.subarray(offset, offset + length),
    );
    return nodeStreams.writePlan(uri, position, {sourceUri, parts});
  },
};
