/** A deterministic best-first search over arrangements. */

import sortedIndex from 'lodash/sortedIndex';

import {createBlockSolver, type Arrangement} from './block';
import {BELOW, NEW_COLUMN, NEW_ROW, type BlockSpace, type Cell} from './row';
import {scoreBlock} from './scoreBlock';
import {listSeedArrangements} from './seedArrangements';

const STEPS = [NEW_COLUMN, NEW_ROW, BELOW];

/**
 * Bounds candidates × pictures². It lets eight pictures try every arrangement.
 * Many pictures need few candidates, because their seeds are already good.
 */
const SEARCH_BUDGET = STEPS.length ** 7 * 8 ** 2;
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

function searchArrangements(cells: Cell[], space: BlockSpace): Arrangement {
  const candidateLimit = Math.min(
    STEPS.length ** (cells.length - 1),
    SEARCH_BUDGET / cells.length ** 2,
  );
  const solveBlock = createBlockSolver(cells, space);
  const visited = new Set<Arrangement>();
  // Parallel arrays, in ascending order of score.
  const queue: Arrangement[] = [];
  const queueScores: number[] = [];
  let best = {arrangement: '', score: -Infinity};

  function visitCandidate(arrangement: Arrangement) {
    if (visited.has(arrangement)) return;
    visited.add(arrangement);
    const score = scoreBlock(solveBlock(arrangement), space.area);
    if (score > best.score) best = {arrangement, score};
    const index = sortedIndex(queueScores, score);
    queue.splice(index, 0, arrangement);
    queueScores.splice(index, 0, score);
  }

  listSeedArrangements(cells, space).forEach(visitCandidate);
  while (visited.size < candidateLimit) {
    const arrangement = queue.pop();
    if (arrangement === undefined) break;
    queueScores.pop();
    listNeighbors(arrangement).forEach(visitCandidate);
  }
  return best.arrangement;
}

/** The arrangement that covers most of `space.area` without cropping. */
export function findArrangement(cells: Cell[], space: BlockSpace): Arrangement {
  const key = JSON.stringify([
    cells.map(({aspect, isLarge, sharpArea}) => [aspect, isLarge, sharpArea]),
    space,
  ]);
  const arrangement = cache.get(key) ?? searchArrangements(cells, space);
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(key, arrangement);
  return arrangement;
}
