const { colors, radii } = require('./constants/theme');

// Each of these sets variables on every element of a web page, used or not, which slows every change of style.
const SLOW_UTILITIES = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(SLOW_UTILITIES.map((name) => [name, false])),
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
  },
};
