import range from 'lodash/range';

import {
  drawBackground,
  drawCircle,
  drawLine,
  drawRect,
  type SceneDrawer,
} from './shapes';

const PAPER = '#f3eee2';
const INK = '#26231f';

export const drawPlan: SceneDrawer = (_colors, random) => {
  const wallX = random.nextInteger(420, 560);
  const wallY = random.nextInteger(440, 540);
  const drawDoor = (x: number, y: number) => [
    drawRect(x, y - 10, 56, 20, PAPER),
    drawLine(`M${x} ${y}v-56a56 56 0 0 1 56 56`, INK, 1.5),
  ];
  return [
    drawBackground(PAPER),
    ...range(200, 801, 30).map(x => drawLine(`M${x} 700v100`, '#b9b2a2', 1)),
    drawLine('M200 240H800V700H200Z', INK, 16),
    drawLine(
      `M${wallX} 240V${wallY}M200 ${wallY}H800M640 ${wallY}V700`,
      INK,
      9,
    ),
    ...drawDoor(280, wallY),
    ...drawDoor(690, wallY),
    ...drawDoor(wallX - 30, 700),
    ...[260, 620].flatMap(x => [
      drawRect(x, 230, 110, 20, PAPER),
      drawLine(`M${x} 234h110m0 6h-110m0 6h110`, INK, 1.5),
    ]),
    ...range(222, 370, 16).map(x => drawLine(`M${x} 692v-66h16`, INK, 1.5)),
    ...range(200, 801, 120).map(x => drawCircle(x, 800, 8, INK)),
    drawLine(`M200 190H800M200 178v24M${wallX} 178v24M800 178v24`, INK, 1),
  ];
};

export const drawSection: SceneDrawer = (colors, random) => {
  const ridgeX = random.nextInteger(380, 620);
  return [
    drawBackground(PAPER),
    drawCircle(790, 230, 44, colors.wall),
    drawLine(
      `M220 760V400L${ridgeX} 220L780 400V760M220 580H520M220 400H420`,
      INK,
      14,
    ),
    drawLine(`M520 574${'h22v18.6'.repeat(10)}`, INK, 3),
    ...[440, 620].flatMap(y =>
      [270, 380].map(x =>
        drawLine(`M${x} ${y}h70v100h-70Zm35 0v100`, INK, 1.5),
      ),
    ),
    drawLine('M0 760H1000', INK, 14),
    ...range(0, 1100, 16).map(x => drawLine(`M${x} 766l-70 70`, INK, 1)),
  ];
};
