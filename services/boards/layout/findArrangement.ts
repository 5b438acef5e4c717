/** A deterministic best-first search over arrangements. */

import sortedIndex from 'lodash/sortedIndex';

import {
  BELOW,
  NEW_COLUMN,
  NEW_ROW,
  type Arrangement,
  type BlockSpace,
} from './block';
import {listSeedArrangements} from './seedArrangements';
import {scoreArrangement} from './scoreArrangement';

const STEPS = [NEW_COLUMN, NEW_ROW, BELOW];

/** Eight pictures have this many arrangements, so all of theirs are tried. */
const MAX_CANDIDATE_COUNT = STEPS.length ** 7;
/** Bounds the time for many pictures: candidates × pictures. */
const MAX_PLACEMENT_COUNT = 20_000;
const MAX_CACHE_SIZE = 100;

// Most edits, such as typing a title, leave the search's input unchanged.
const cache = new Map<string, Arrangement>();

/** Every arrangement with one step replaced or two adjacent steps swapped. */
function listNeighbors(arrangement: Arrangement): Arrangement[] {
  const neighbors: Arrangement[] = [];
  for (let index = 0; index < arrangement.length - 1; index += 1) {
    const head = arrangement.slice(0, index);
    const tail = arrangement.slice(index + 1);
    STEPS.forEach(step => neighbors.push(head + step + tail));
    if (tail.length > 1) {
      neighbors.push(head + tail[0] + arrangement[index] + tail.slice(1));
    }
  }
  return neighbors;
}

function searchArrangements(aspects: number[], space: BlockSpace): Arrangement {
  const candidateLimit = Math.min(
    STEPS.length ** (aspects.length - 1),
    MAX_CANDIDATE_COUNT,
    MAX_PLACEMENT_COUNT / aspects.length,
  );
  const visited = new Set<Arrangement>();
  // Parallel arrays, in ascending order of score.
  const queue: Arrangement[] = [];
  const queueScores: number[] = [];
  let best = {arrangement: '', score: -Infinity};

  function visitCandidate(arrangement: Arrangement) {
    if (visited.has(arrangement)) return;
    visited.add(arrangement);
    const score = scoreArrangement(aspects, arrangement, space);
    if (score > best.score) best = {arrangement, score};
    const index = sortedIndex(queueScores, score);
    queue.splice(index, 0, arrangement);
    queueScores.splice(index, 0, score);
  }

  listSeedArrangements(aspects, space).forEach(visitCandidate);
  while (visited.size < candidateLimit) {
    const arrangement = queue.pop();
    if (arrangement === undefined) break;
    queueScores.pop();
    listNeighbors(arrangement).forEach(visitCandidate);
  }
  return best.arrangement;
}

/** The arrangement that covers most of `space.area` without cropping. */
export function findArrangement(
  aspects: number[],
  space: BlockSpace,
): Arrangement {
  const key = JSON.stringify([aspects, space]);
  const arrangement = cache.get(key) ?? searchArrangements(aspects, space);
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(key, arrangement);
  return arrangement;
}
