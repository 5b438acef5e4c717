/** The app mark, a round arch and its keystone, as SVG paths. */

export const APP_NAME = 'Spolia';
export const MARK_VIEW_BOX = '0 0 24 24';

export const MARK_ARCH_PATH =
  'M2 23V13A10 10 0 0 1 8.5 3.63L10.3 8.32A5 5 0 0 0 7 13V23Z' +
  'M22 23V13A10 10 0 0 0 15.5 3.63L13.7 8.32A5 5 0 0 1 17 13V23Z';

export const MARK_KEYSTONE_PATH = 'M8.75 1.6H15.25L12.85 7.9H11.15Z';
/** The whole mark, for one colour. */
export const MARK_PATH = MARK_ARCH_PATH + MARK_KEYSTONE_PATH;
