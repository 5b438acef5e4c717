import {nodeStreams} from '../../support/nodeStreams';
import {sandboxFiles} from '../phoneState';

export default {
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
