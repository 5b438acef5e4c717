/** Generated upright façades, with the clutter that misleads a line finder. */

import range from 'lodash/range';
import times from 'lodash/times';
import sharp from 'sharp';

import {createRandom, type Random} from '@/dev/sample/random';

const EDGE = 1000;
const WALLS = ['#9c5541', '#d9d4c7', '#8b8d8f', '#c2a878', '#4a4f55'];
const GLAZING = ['#26323c', '#6f8494', '#b9c7d0'];

function drawBuilding(random: Random, left: number, width: number) {
  const top = random.nextFloat(60, 380);
  const bayCount = random.nextInteger(2, 6);
  const bay = width / bayCount;
  const storey = random.nextFloat(70, 140);
  const paneWidth = bay * random.nextFloat(0.35, 0.8);
  const paneHeight = storey * random.nextFloat(0.4, 0.75);
  const panes = range(top + 25, 820, storey).flatMap(y =>
    times(bayCount, index => {
      const x = left + bay * (index + 0.5) - paneWidth / 2;
      return `<rect x="${x}" y="${y}" width="${paneWidth}" height="${paneHeight}" fill="${random.pickOne(GLAZING)}" stroke="#eee" stroke-width="2"/>`;
    }),
  );
  const gableHeight = random.pickOne([0, 0, 0.4, 0.9]) * width;
  return `<path d="M${left} 900V${top}l${width / 2} ${-gableHeight}l${width / 2} ${gableHeight}V900z" fill="${random.pickOne(WALLS)}"/>${panes.join('')}`;
}

function drawLeaningTree(random: Random) {
  const x = random.nextFloat(0, EDGE);
  const crownX = x + random.nextFloat(-50, 50);
  const leaves = times(
    60,
    () =>
      `<circle cx="${crownX + random.nextFloat(-90, 90)}" cy="${random.nextFloat(480, 680)}" r="${random.nextFloat(6, 24)}" fill="hsl(100,35%,${random.nextInteger(15, 45)}%)"/>`,
  );
  return `<path d="M${x} 960L${crownX} 620" stroke="#3b2f25" stroke-width="14"/>${leaves.join('')}`;
}

/** A square PNG of a street front. */
export function drawFacade(seed: number, edge: number): Promise<Buffer> {
  const random = createRandom(seed);
  const buildingCount = random.nextInteger(1, 3);
  const plotWidth = 880 / buildingCount;
  const shapes = [
    `<rect width="${EDGE}" height="${EDGE}" fill="#b8cfe6"/>`,
    `<rect y="900" width="${EDGE}" height="100" fill="#77736c"/>`,
    ...times(buildingCount, index =>
      drawBuilding(random, 60 + index * plotWidth, plotWidth - 12),
    ),
    `<path d="M0 200L${random.nextFloat(200, 700)} 1000H0z" opacity="0.3"/>`,
    ...times(random.nextInteger(0, 3), () => drawLeaningTree(random)),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${edge}" height="${edge}" viewBox="0 0 ${EDGE} ${EDGE}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({compressionLevel: 1}).toBuffer();
}
