import range from 'lodash/range';

import {runSimulation} from '@/__tests__/support/sync/simulation';

/** An inclusive range, such as SYNC_SEEDS=1-5000, or one seed. */
const [firstSeed, lastSeed = firstSeed] = (process.env.SYNC_SEEDS ?? '1-50')
  .split('-')
  .map(Number);

test.each(range(firstSeed, lastSeed + 1))(
  'three devices converge and lose nothing with seed %i',
  seed => expect(runSimulation(seed)).resolves.toBeUndefined(),
);
