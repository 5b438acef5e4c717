/** Generated pictures that read as architecture, as SVG. */

import type {Size} from '@/services/capabilities/media';

import {createRandom} from '../random';
import {drawPlan, drawSection} from './drawings';
import {
  drawArcade,
  drawCourtyard,
  drawFacade,
  drawGables,
  drawTower,
} from './exteriors';
import {
  drawColonnade,
  drawOculus,
  drawSpiralStair,
  drawStair,
} from './interiors';
import {drawBackground, type SceneColors} from './shapes';

const SCENE_DRAWERS = {
  spiralStair: drawSpiralStair,
  colonnade: drawColonnade,
  tower: drawTower,
  arcade: drawArcade,
  plan: drawPlan,
  facade: drawFacade,
  courtyard: drawCourtyard,
  oculus: drawOculus,
  stair: drawStair,
  gables: drawGables,
  section: drawSection,
};

export type SceneName = keyof typeof SCENE_DRAWERS;
export const SCENE_NAMES = Object.keys(SCENE_DRAWERS) as SceneName[];

// prettier-ignore
const COLOR_SETS: SceneColors[] = [
  {sky: '#5f93bd', light: '#ecc9ab', wall: '#c4714a', shade: '#8c452c', dark: '#35201a'},
  {sky: '#7fa3bd', light: '#e6e3dc', wall: '#b7b3aa', shade: '#7d7a74', dark: '#2b2c2e'},
  {sky: '#2f6fb0', light: '#fbf8f1', wall: '#e4ddd0', shade: '#a9adb5', dark: '#27384a'},
  {sky: '#6ea7b8', light: '#f5e4bd', wall: '#dcb067', shade: '#a5763a', dark: '#3d2c1b'},
  {sky: '#4d86b8', light: '#f6ddd2', wall: '#d98f83', shade: '#a45a58', dark: '#42242b'},
  {sky: '#a9bfc7', light: '#dfe3d5', wall: '#8d9f8b', shade: '#586c5e', dark: '#1f2b27'},
  {sky: '#8fb0cc', light: '#e8d3b3', wall: '#b08654', shade: '#74522f', dark: '#2a1e14'},
];

export function drawScene(name: SceneName, seed: number, size: Size): string {
  const random = createRandom(seed);
  const colors = random.pickOne(COLOR_SETS);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 1000 1000" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${colors.sky}"/><stop offset="1" stop-color="#eef1ee"/>
    </linearGradient>
    <linearGradient id="sunlight" x2="1" y2="1">
      <stop stop-color="#fff4dc" stop-opacity="0.14"/><stop offset="1" stop-opacity="0.14"/>
    </linearGradient>
    ${drawBackground('url(#sky)')}
    ${SCENE_DRAWERS[name](colors, random).join('')}
    ${drawBackground('url(#sunlight)')}
  </svg>`;
}
