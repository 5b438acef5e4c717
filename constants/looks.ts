/** Each look, for both the viewfinder's overlay and Skia's shader. */

export type Rgb = readonly [red: number, green: number, blue: number];

/** No step moves pure white, so paper and plaster stay clean. */
export type Look = {
  /** The value of an item's `look`. */
  id: string | null;
  label: string;
  /** 0 is grey and 1 is unchanged. */
  saturation: number;
  /** The weight of an S-curve. A negative weight flattens. */
  contrast: number;
  /** Blended as soft light, so it colours the midtones. */
  tint: Rgb | null;
  /** Blended as screen, so it replaces black. */
  blackLevel: Rgb | null;
  /** The amplitude of the noise in the midtones, 0 to 1. */
  grain: number;
};

const NO_LOOK: Look = {
  id: null,
  label: 'None',
  saturation: 1,
  contrast: 0,
  tint: null,
  blackLevel: null,
  grain: 0,
};

export const LOOKS: Look[] = [
  NO_LOOK,
  {
    ...NO_LOOK,
    id: 'warm-print',
    label: 'Warm Print',
    saturation: 0.96,
    contrast: 0.18,
    tint: [143, 129, 113],
    blackLevel: [6, 4, 3],
  },
  {
    ...NO_LOOK,
    id: 'cool-slide',
    label: 'Cool Slide',
    saturation: 1.1,
    contrast: 0.32,
    tint: [114, 128, 144],
  },
  {
    ...NO_LOOK,
    id: 'mono-grain',
    label: 'Mono Grain',
    saturation: 0,
    contrast: 0.35,
    grain: 0.08,
  },
  {
    ...NO_LOOK,
    id: 'faded',
    label: 'Faded',
    saturation: 0.74,
    contrast: -0.05,
    blackLevel: [33, 32, 30],
  },
];

/** A look from a newer release counts as None. */
export function getLook(id: string | null): Look {
  return LOOKS.find(look => look.id === id) ?? NO_LOOK;
}
