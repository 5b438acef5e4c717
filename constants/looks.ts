/** Each look, for both the viewfinder's overlay and Skia. */

/** No step moves pure white, so paper and plaster stay clean. */
export type Look = {
  /** The value of an item's `look`. */
  id: string | null;
  label: string;
  /** 0 is grey and 1 is unchanged. */
  saturation: number;
  /** The weight of an S-curve, 0 to 1. */
  contrast: number;
  /** Blended as soft light, so it colours the midtones. */
  tint: string | null;
  /** Blended as screen, so it replaces black. */
  blackLevel: string | null;
  /** The opacity of noise, overlaid so that it shows in the midtones. */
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
    contrast: 0.14,
    tint: '#8F8171',
    blackLevel: '#060403',
  },
  {
    ...NO_LOOK,
    id: 'cool-slide',
    label: 'Cool Slide',
    saturation: 1.1,
    contrast: 0.24,
    tint: '#72808F',
  },
  {
    ...NO_LOOK,
    id: 'mono-grain',
    label: 'Mono Grain',
    saturation: 0,
    contrast: 0.26,
    grain: 0.16,
  },
  {
    ...NO_LOOK,
    id: 'faded',
    label: 'Faded',
    saturation: 0.74,
    blackLevel: '#21201E',
  },
];

/** A look from a newer release counts as None. */
export function getLook(id: string | null): Look {
  return LOOKS.find(look => look.id === id) ?? NO_LOOK;
}
