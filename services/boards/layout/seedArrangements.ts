/** The arrangements that the search starts from. */

import sum from 'lodash/sum';

import {NEW_COLUMN, NEW_ROW, type Arrangement, type BlockSpace} from './block';
import {
  listRowCandidates,
  type Bounds,
  type RowSequence,
} from './rowCandidates';
import {PREFERRED_AREA_RATIO, STACK_PENALTY} from './scoreArrangement';

/** The smallest picture areas to try, as fractions of the mean area. */
const MIN_AREA_FRACTIONS = [0.3, 0.38, 0.48];
const BEAM_WIDTH = 8;

type BeamEntry = RowSequence & {cost: number};

/** Plain rows whose sums of aspects are about equal. */
function splitIntoRows(aspects: number[], rowCount: number): Arrangement {
  const rowAspect = sum(aspects) / rowCount;
  let aspectSum = 0;
  const rowIndexes = aspects.map(aspect => {
    aspectSum += aspect;
    return Math.floor((aspectSum - aspect / 2) / rowAspect);
  });
  return rowIndexes
    .map((row, index) => (row === rowIndexes[index + 1] ? NEW_COLUMN : NEW_ROW))
    .join('');
}

/**
 * A beam search that adds one row at a time. For each picture count, it keeps
 * the sequences whose height is nearest to that count's share of the area.
 */
function stackRows(
  aspects: number[],
  areaBounds: Bounds,
  space: BlockSpace,
): Arrangement[] {
  const totalHeight = space.area.height + space.gutter;
  const beams: BeamEntry[][] = [
    [{steps: '', height: 0, stackCount: 0, cost: 0}],
  ];

  function appendRow(sequence: RowSequence, row: RowSequence) {
    const pictureCount = sequence.steps.length + row.steps.length;
    const height = sequence.height + row.height;
    const stackCount = sequence.stackCount + row.stackCount;
    const cost =
      Math.abs(height / totalHeight - pictureCount / aspects.length) +
      STACK_PENALTY * stackCount;
    const beam = (beams[pictureCount] ??= []);
    if (cost >= (beam[BEAM_WIDTH - 1]?.cost ?? Infinity)) return;
    const index = beam.findLastIndex(entry => entry.cost <= cost) + 1;
    const steps = sequence.steps + row.steps;
    beam.splice(index, 0, {steps, height, stackCount, cost});
    beam.splice(BEAM_WIDTH);
  }

  listRowCandidates(aspects, areaBounds, space).forEach((rows, index) =>
    beams[index]?.forEach(sequence =>
      rows.forEach(row => appendRow(sequence, row)),
    ),
  );
  return (beams[aspects.length] ?? []).map(({steps}) => steps);
}

export function listSeedArrangements(
  aspects: number[],
  space: BlockSpace,
): Arrangement[] {
  const {area, gutter, captionBand} = space;
  const cellSide = Math.sqrt((area.width * area.height) / aspects.length);
  const meanArea = (cellSide - gutter - captionBand / 2) ** 2;
  return [
    ...aspects.map((_, index) => splitIntoRows(aspects, index + 1)),
    ...MIN_AREA_FRACTIONS.flatMap(fraction => {
      const min = fraction * meanArea;
      return stackRows(aspects, {min, max: min * PREFERRED_AREA_RATIO}, space);
    }),
  ];
}
