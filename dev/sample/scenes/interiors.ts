import range from 'lodash/range';

import {
  drawArch,
  drawBackground,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  formatPolarPoint,
  type SceneDrawer,
} from './shapes';

function getSectorPath(
  inner: number,
  outer: number,
  start: number,
  end: number,
) {
  return (
    `M${formatPolarPoint(inner, start)}L${formatPolarPoint(outer, start)}` +
    `A${outer} ${outer} 0 0 1 ${formatPolarPoint(outer, end)}L${formatPolarPoint(inner, end)}Z`
  );
}

export const drawStair: SceneDrawer = (colors, random) => {
  const going = random.nextInteger(62, 80);
  const steps = `v-46h${going}`.repeat(11);
  const landingX = 80 + going * 10;
  return [
    drawRect(0, 190, 1000, 810, colors.wall),
    drawRect(landingX + 50, 210, 90, 170, colors.dark),
    drawPath(`M10 880${steps}h200V880Z`, colors.shade),
    drawPath(`M80 880${steps}H1000V880Z`, colors.light),
    drawArch(landingX - 90, 880, 150, 270, colors.dark),
    drawLine(`M100 834v-120L${landingX + 20} 254H1000`, colors.dark, 5),
    ...range(2, 11, 2).map(step =>
      drawLine(
        `M${100 + step * going} ${834 - step * 46}v-120`,
        colors.dark,
        3,
      ),
    ),
    drawRect(0, 880, 1000, 120, colors.shade),
  ];
};

export const drawSpiralStair: SceneDrawer = (colors, random) => {
  const startAngle = random.nextFloat(0, 6);
  const getAngle = (step: number) => startAngle + step * 0.26;
  const getRadius = (step: number) => 26 * 1.043 ** step;
  const treads = range(84).flatMap(step => {
    const [radius, angle] = [getRadius(step), getAngle(step)];
    const nextPoint = formatPolarPoint(getRadius(step + 1), getAngle(step + 1));
    const edge = `M${formatPolarPoint(radius, angle)}A${radius} ${radius} 0 0 1 ${nextPoint}`;
    const tread = `${edge}L${formatPolarPoint(radius * 3.2, angle + 0.27)}L${formatPolarPoint(radius * 3.2, angle)}Z`;
    return [
      drawPath(tread, colors.wall),
      drawPath(
        getSectorPath(radius, radius * 3.2, angle, angle + 0.06),
        colors.shade,
      ),
      drawPath(tread, colors.dark, Math.max(0, 0.8 - step / 70)),
      drawLine(edge, colors.light, radius * 0.16),
    ];
  });
  return [drawBackground(colors.dark), ...treads];
};

export const drawColonnade: SceneDrawer = (colors, random) => {
  const vanishingX = random.nextInteger(440, 560);
  const bays = range(9).flatMap(depth => {
    const scale = 0.76 ** depth;
    const centerX = vanishingX + (500 - vanishingX) * scale;
    const drawOpening = (size: number, fill: string) =>
      drawArch(
        centerX - 350 * size,
        580 + 430 * size,
        700 * size,
        950 * size,
        fill,
      );
    return [
      drawOpening(scale, colors.shade),
      drawOpening(scale * 0.92, depth % 2 ? colors.wall : colors.light),
    ];
  });
  const floorShadows = range(9).map(depth => {
    const [near, far] = [0.76 ** depth, 0.76 ** depth * 0.88];
    const formatCorner = (scale: number, side: number) =>
      `${vanishingX + (500 + side * 350 - vanishingX) * scale} ${580 + 430 * scale}`;
    return drawPath(
      `M${formatCorner(near, -1)}L${formatCorner(near, 1)}L${formatCorner(far, 1)}L${formatCorner(far, -1)}Z`,
      colors.dark,
      0.55,
    );
  });
  return [
    drawBackground(colors.wall),
    ...bays,
    drawPath(`M150 1010H850L${vanishingX} 580Z`, colors.shade),
    ...floorShadows,
    drawArch(vanishingX - 28, 616, 56, 80, colors.dark),
  ];
};

export const drawOculus: SceneDrawer = (colors, random) => {
  const sector = (2 * Math.PI) / random.pickOne([20, 24, 28]);
  const coffers = range(7).flatMap(ring => {
    const radius = 160 * 1.27 ** ring;
    return range(0, 2 * Math.PI - 0.01, sector).flatMap(angle => [
      drawPath(
        getSectorPath(radius, radius * 1.2, angle, angle + sector * 0.78),
        colors.dark,
        0.75,
      ),
      drawPath(
        getSectorPath(
          radius * 1.05,
          radius * 1.2,
          angle + sector * 0.12,
          angle + sector * 0.78,
        ),
        colors.shade,
      ),
    ]);
  });
  return [
    drawBackground(colors.wall),
    ...coffers,
    drawCircle(500, 500, 128, colors.light),
    drawCircle(500, 500, 110, 'url(#sky)'),
    drawCircle(random.pickOne([260, 740]), 690, 130, '#ffffff44'),
  ];
};
