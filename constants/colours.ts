/** The colours that pictures are sorted into, each with its swatch. */
export const COLOURS = {
  red: {label: 'Red', swatch: '#A63D2F'},
  orange: {label: 'Orange', swatch: '#D08843'},
  yellow: {label: 'Yellow', swatch: '#D8BE5A'},
  green: {label: 'Green', swatch: '#5E8054'},
  blue: {label: 'Blue', swatch: '#4C73A0'},
  brown: {label: 'Brown', swatch: '#795539'},
  white: {label: 'White', swatch: '#F3F1EC'},
  grey: {label: 'Grey', swatch: '#8E8C88'},
  black: {label: 'Black', swatch: '#222222'},
};

export type Colour = keyof typeof COLOURS;
