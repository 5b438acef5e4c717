/** SVG primitives for the sample scenes, which are drawn in a 1000 unit square. */

import type {Random} from '../random';

export type SceneColors = {
  sky: string;
  light: string;
  wall: string;
  shade: string;
  dark: string;
};

export type SceneDrawer = (colors: SceneColors, random: Random) => string[];

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function drawPath(path: string, fill: string, opacity = 1) {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(path: string, stroke: string, width: number) {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

/** A round-headed opening that stands on `baseY`. */
export function drawArch(
  x: number,
  baseY: number,
  width: number,
  height: number,
  fill: string,
) {
  const radius = width / 2;
  return drawPath(
    `M${x} ${baseY}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${baseY}Z`,
    fill,
  );
}

export function drawBackground(fill: string) {
  return drawRect(0, 0, 1000, 1000, fill);
}

/** The path coordinates of a point `radius` from the centre of the scene. */
export function formatPolarPoint(radius: number, angle: number) {
  return `${500 + radius * Math.cos(angle)} ${500 + radius * Math.sin(angle)}`;
}
