const { colors, radii } = require('./constants/theme');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
  },
};
