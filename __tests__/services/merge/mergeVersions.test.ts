import fc from 'fast-check';
import xor from 'lodash/xor';

import {mergeVersions} from '@/services/merge/mergeVersions';
import {stampRecord} from '@/services/merge/stampRecord';
import {toggleTag} from '@/services/records/filing';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import {createBlankRecord} from '@/services/records/records';
import {serializeRecord} from '@/services/records/recordText';
import {createTombstone} from '@/services/records/tombstone';
import {upgradeRecord} from '@/services/records/upgradeRecord';

const REPLICA_COUNT = 3;
const toInstant = ms => new Date(ms).toISOString();

const PATCHES = {
  item: [
    (_, text) => ({title: text}),
    (_, text) => ({heading: {text}}),
    item => ({favourite: !item.favourite}),
    (item, value) => ({tags: toggleTag(item.tags, {facet: 'keyword', value})}),
    (item, id) => ({projectIds: xor(item.projectIds, [id])}),
    (_, text) => ({type: 'building', category: `building.${text}`}),
    item => ({deletedAt: item.deletedAt ? null : toInstant(1)}),
  ],
  board: [
    (_, text) => ({title: text}),
    (board, id) => ({itemIds: xor(board.itemIds, [id])}),
    board => ({itemIds: [...board.itemIds].reverse()}),
    (board, id) => ({captions: {...board.captions, [id]: board.title}}),
    board => ({showMark: !board.showMark}),
  ],
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'user',
    'user',
    'user',
    'background',
    'merge',
    'merge',
    'format1',
    'discard',
    'purge',
  ),
  index: fc.nat(REPLICA_COUNT - 1),
  choice: fc.nat(104),
  text: fc.constantFrom('a', 'b', 'B', 'c'),
  nowMs: fc.integer({min: 1, max: 12}),
});

function applyStep(
  type,
  versions,
  {action, index, choice, text, nowMs},
  stepIndex,
) {
  const previous = versions[index];
  const blank = createBlankRecord(type, 'id');
  const getPatch = PATCHES[type][choice % PATCHES[type].length];
  if (previous && action === 'merge')
    return mergeVersions(
      previous,
      versions[choice % REPLICA_COUNT] ?? previous,
    );
  if (previous && action === 'discard')
    return {...previous, replaced: previous.replaced.slice(1)};
  if (previous && action === 'purge') return createTombstone(previous);
  if (action === 'format1') {
    const header = {
      record: type,
      version: 1,
      id: 'id',
      updatedAt: toInstant(nowMs),
    };
    const upgraded = upgradeRecord({...header, ...getPatch(blank, text)});
    return mergeVersions(previous ?? upgraded, upgraded);
  }
  const current = previous && !previous.deleted ? previous : blank;
  const next = normalizeRecord({...current, ...getPatch(current, text)});
  const origin = action === 'background' ? action : 'user';
  const editor = `editor${index}.${Math.floor(stepIndex / 10)}`;
  return stampRecord({previous, next}, {origin, editor, nowMs}) ?? previous;
}

/** Any three versions from the history of three devices. */
const versionsArbitrary = fc
  .tuple(
    fc.constantFrom('item', 'board'),
    fc.array(stepArbitrary, {minLength: 6, maxLength: 30, size: 'max'}),
    fc.array(fc.nat(), {minLength: 3, maxLength: 3}),
  )
  .map(([type, steps, indexes]) => {
    const versions = Array(REPLICA_COUNT).fill(null);
    const history = steps.map(
      (step, stepIndex) =>
        (versions[step.index] = applyStep(type, versions, step, stepIndex)),
    );
    return indexes.map(index => history[index % history.length]);
  });

test.each([
  ['commutative', (a, b) => [mergeVersions(a, b), mergeVersions(b, a)]],
  [
    'associative',
    (a, b, c) => [
      mergeVersions(mergeVersions(a, b), c),
      mergeVersions(a, mergeVersions(b, c)),
    ],
  ],
  ['idempotent', a => [mergeVersions(a, a), a]],
  [
    'unchanged by a round trip through JSON',
    (a, b) => [
      upgradeRecord(JSON.parse(serializeRecord(mergeVersions(a, b)))),
      mergeVersions(a, b),
    ],
  ],
])('a merge is %s', (_, getSides) => {
  fc.assert(
    fc.property(versionsArbitrary, versions => {
      const [actual, expected] = getSides(...versions).map(serializeRecord);
      expect(actual).toBe(expected);
    }),
    {seed: 1, numRuns: Number(process.env.MERGE_RUNS ?? 400)},
  );
});
