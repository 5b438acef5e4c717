import range from 'lodash/range';

import {
  drawArch,
  drawLine,
  drawPath,
  drawRect,
  type SceneDrawer,
} from './shapes';

export const drawFacade: SceneDrawer = (colors, random) => {
  const bayWidth = random.pickOne([125, 166, 200]);
  const roofY = random.pickOne([-20, 240]);
  const [width, height] = [bayWidth * 0.56, bayWidth * 0.9];
  const windows = range(roofY + 50, 1000, bayWidth * 1.25).flatMap(y =>
    range(bayWidth * 0.22, 1000, bayWidth).flatMap(x => [
      drawRect(x, y, width, height, colors.dark),
      drawRect(
        x,
        y,
        width,
        height * random.pickOne([0, 0, 0.3, 0.6]),
        colors.shade,
      ),
      drawLine(`M${x + width * 0.6} ${y}v${height}`, colors.shade, 3),
      drawPath(
        `M${x} ${y}h${width}v16H${x + 14}V${y + height}H${x}Z`,
        '#000',
        0.35,
      ),
      drawRect(x - 5, y + height, width + 10, 7, colors.light),
      drawPath(
        `M${x - 5} ${y + height + 7}h${width + 10}l9 11H${x + 4}Z`,
        colors.shade,
      ),
    ]),
  );
  return [
    drawRect(0, roofY, 1000, 1020, colors.wall),
    drawRect(0, roofY, 1000, 10, colors.light),
    ...windows,
  ];
};

export const drawArcade: SceneDrawer = (colors, random) => {
  const bayWidth = random.nextInteger(210, 290);
  const span = bayWidth * 0.74;
  const bays = range(random.nextInteger(-90, 0), 1000, bayWidth).flatMap(x => [
    drawArch(x - 8, 800, span + 16, 368, colors.light),
    drawArch(x, 800, span, 360, colors.dark),
    drawPath(
      `M${x + span} 560V800H${x + span * 0.25}V${560 + span * 0.7}Z`,
      colors.shade,
    ),
    ...[0.08, 0.58].map(offset =>
      drawArch(x + span * offset, 380, span * 0.34, 110, colors.dark),
    ),
  ]);
  return [
    drawRect(0, 230, 1000, 570, colors.wall),
    ...[222, 392].flatMap(y => [
      drawRect(0, y, 1000, 12, colors.light),
      drawRect(0, y + 12, 1000, 10, colors.shade),
    ]),
    ...bays,
    drawRect(0, 800, 1000, 200, colors.light),
    ...range(-8, 9).map(index =>
      drawLine(
        `M${500 + index * 70} 800L${500 + index * 190} 1000`,
        colors.wall,
        2,
      ),
    ),
  ];
};

export const drawTower: SceneDrawer = (colors, random) => {
  const cornerX = random.nextInteger(380, 620);
  const topY = random.nextInteger(170, 260);
  const drawFace = (edgeX: number, fill: string, glazing: string) => [
    drawPath(
      `M${cornerX} ${topY}L${edgeX} ${topY + 330}V1000H${cornerX}Z`,
      fill,
    ),
    ...range(12).map(floor => {
      const y = topY + 36 + floor * (52 + floor * 2.5);
      const fall = 320 - floor * 22;
      const height = 22 + floor * 2.5;
      return drawPath(
        `M${cornerX} ${y}L${edgeX} ${y + fall}v${height * 0.6}L${cornerX} ${y + height}Z`,
        glazing,
      );
    }),
    ...range(0, 1.01, 0.2).map(fraction =>
      drawLine(
        `M${cornerX + (edgeX - cornerX) * fraction} ${topY + 12 + 330 * fraction}V1000`,
        fill,
        12 - 6 * fraction,
      ),
    ),
  ];
  return [
    ...drawFace(cornerX + 430, colors.shade, colors.dark),
    ...drawFace(cornerX - 430, colors.light, colors.shade),
  ];
};

export const drawGables: SceneDrawer = (colors, random) => {
  const houses = range(random.nextInteger(-140, -20), 1000, 290).flatMap(x => {
    const eavesY = random.nextInteger(400, 500);
    const fill = random.pickOne([colors.wall, colors.light, colors.shade]);
    const windowX = x + random.nextInteger(40, 150);
    return [
      drawPath(`M${x} 780V${eavesY}l145 -160l145 160V780Z`, fill),
      drawPath(
        `M${x} 780V${eavesY}l145 -160l145 160v26l-145 -156l-129 144V780Z`,
        '#000',
        0.2,
      ),
      drawLine(`M${x} ${eavesY}l145 -160l145 160`, colors.dark, 8),
      drawRect(windowX, eavesY + 10, 96, 96, colors.dark),
      drawRect(windowX + 14, eavesY + 24, 76, 76, colors.sky),
      drawRect(x + random.pickOne([44, 180]), 650, 66, 130, colors.dark),
    ];
  });
  return [
    ...houses,
    drawRect(0, 780, 1000, 220, '#6f7a5a'),
    drawRect(0, 780, 1000, 26, colors.light),
  ];
};

export const drawCourtyard: SceneDrawer = (colors, random) => {
  const cornerX = random.nextInteger(520, 680);
  const walls = [
    drawRect(0, 380, 1000, 320, colors.light),
    drawRect(0, 240, cornerX, 460, colors.wall),
    drawPath(`M${cornerX} 380h60l170 320H${cornerX}Z`, colors.shade, 0.7),
    drawPath('M0 240h110l250 460H0Z', colors.shade),
    drawRect(cornerX - 170, 480, 90, 220, colors.dark),
  ];
  return [
    ...walls,
    drawRect(0, 700, 1000, 300, colors.sky),
    `<g transform="translate(0 1430) scale(1 -1)" opacity="0.55">${walls.join('')}</g>`,
    drawPath('M0 730H1000V1000H0Z', '#0d2b33', 0.4),
    drawRect(0, 700, 1000, 30, '#e9e2d4'),
  ];
};
