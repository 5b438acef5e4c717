const {mapValues} = require('lodash');

const {FONT_FAMILIES, PALETTES} = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/{app,components}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so `font-medium` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    extend: {
      // Not in `theme` itself, where NativeWind's preset would override `mono`.
      fontFamily: FONT_FAMILIES,
      colors: mapValues(PALETTES.light, (_, token) => `var(--${token})`),
      borderRadius: {tab: '10px', card: '14px', sheet: '20px'},
    },
  },
};
