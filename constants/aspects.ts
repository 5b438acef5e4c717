/** The long edge divided by the short edge, in portrait and landscape alike. */
export const ASPECT_RATIOS = {
  '4:3': 4 / 3,
  '3:2': 3 / 2,
  '1:1': 1,
  '16:9': 16 / 9,
};

export type Aspect = keyof typeof ASPECT_RATIOS;

export const ASPECTS = Object.keys(ASPECT_RATIOS) as Aspect[];

/** The camera's whole frame, which needs no crop. */
export const SENSOR_ASPECT: Aspect = '4:3';
export const VIDEO_ASPECT: Aspect = '16:9';
