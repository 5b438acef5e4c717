/** The arrangements that the search starts from. */

import range from 'lodash/range';
import sum from 'lodash/sum';

import {getArea, type Arrangement} from './block';
import {listLargeRows, type LargeRow} from './largeRowCandidates';
import {NEW_ROW, type BlockSpace, type Cell} from './row';
import {
  listRowCandidates,
  type Bounds,
  type RowSequence,
} from './rowCandidates';
import {PREFERRED_AREA_RATIO, STACK_PENALTY} from './scoreBlock';
import {splitEvenly} from './splitEvenly';

/** The smallest picture areas to try, as fractions of the mean area. */
const MIN_AREA_FRACTIONS = [0.3, 0.38, 0.48];
const BEAM_WIDTH = 8;
/** The expected and the smallest area of a large cell, in mean areas. */
const LARGE_WEIGHT = 6;
const MIN_LARGE_WEIGHT = 3.6;

type BeamEntry = RowSequence & {cost: number};

/**
 * A beam search that adds one row at a time. For each picture count, it keeps
 * the sequences whose height is nearest to those pictures' share of `weights`.
 */
function stackRows(
  rowsByStart: RowSequence[][],
  weights: number[],
  space: BlockSpace,
): Arrangement[] {
  const totalHeight = space.area.height + space.gutter;
  const totalWeight = sum(weights);
  let weightSum = 0;
  const shares = weights.map(weight => (weightSum += weight) / totalWeight);
  const beams: BeamEntry[][] = [
    [{steps: '', height: 0, stackCount: 0, cost: 0}],
  ];

  function appendRow(sequences: RowSequence[], row: RowSequence, end: number) {
    const beam = (beams[end] ??= []);
    const share = shares[end - 1] ?? 1;
    for (const sequence of sequences) {
      const height = sequence.height + row.height;
      const stackCount = sequence.stackCount + row.stackCount;
      const cost =
        Math.abs(height / totalHeight - share) + STACK_PENALTY * stackCount;
      if (cost >= (beam[BEAM_WIDTH - 1]?.cost ?? Infinity)) continue;
      const index = beam.findLastIndex(entry => entry.cost <= cost) + 1;
      const steps = sequence.steps + row.steps;
      beam.splice(index, 0, {steps, height, stackCount, cost});
      if (beam.length > BEAM_WIDTH) beam.pop();
    }
  }

  rowsByStart.forEach((rows, start) =>
    rows.forEach(row =>
      appendRow(beams[start] ?? [], row, start + row.steps.length),
    ),
  );
  return (beams[weights.length] ?? []).map(({steps}) => steps);
}

/** Plain rows, in each number up to twice the one that gives the area's shape. */
function listEvenRows(cells: Cell[], {area}: BlockSpace): Arrangement[] {
  const aspects = cells.map(cell => cell.aspect);
  const idealCount = Math.sqrt((sum(aspects) * area.height) / area.width);
  const maxCount = Math.min(cells.length, Math.ceil(2 * idealCount));
  return range(maxCount).map(index => splitEvenly(aspects, index + 1, NEW_ROW));
}

export function listSeedArrangements(
  cells: Cell[],
  space: BlockSpace,
): Arrangement[] {
  const weights = cells.map(cell => (cell.isLarge ? LARGE_WEIGHT : 1));
  const cellSide = Math.sqrt(getArea(space.area) / sum(weights));
  const meanArea = (cellSide - space.gutter - space.captionBand / 2) ** 2;
  const largeRows = listLargeRows(cells, space);

  const isInBounds = (
    {ordinaryAreas, minLargeArea}: LargeRow,
    bounds: Bounds,
  ) =>
    minLargeArea >= MIN_LARGE_WEIGHT * meanArea &&
    ordinaryAreas.min >= bounds.min &&
    ordinaryAreas.max <= bounds.max;

  const stackedRows = MIN_AREA_FRACTIONS.flatMap(fraction => {
    const min = fraction * meanArea;
    const bounds = {min, max: min * PREFERRED_AREA_RATIO};
    const rowsByStart = listRowCandidates(cells, bounds, space).map(
      (rows, start) => [
        ...rows,
        ...(largeRows[start] ?? []).filter(row => isInBounds(row, bounds)),
      ],
    );
    return stackRows(rowsByStart, weights, space);
  });
  return [...listEvenRows(cells, space), ...stackedRows];
}
