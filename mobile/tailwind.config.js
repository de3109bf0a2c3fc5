const path = require('node:path');

const { themeColors } = require('./src/theme/colors');
const { fontFamilies, radii } = require('./src/theme/tokens');

const colorVariables = Object.keys(themeColors.light).map((name) => [name, `var(--${name})`]);
const pixelRadii = Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['src', 'dev/fakes'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android selects a custom font's weight by family name, so `font-bold` sets the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colorVariables) },
    fontFamily: fontFamilies,
    fontSize: {
      wordmark: ['38px', '46px'],
      title: ['26px', '32px'],
      heading: ['20px', '26px'],
      section: ['16px', '22px'],
      body: ['15px', '20px'],
      control: ['14px', '18px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
      tab: ['11px', '14px'],
    },
    extend: { borderRadius: Object.fromEntries(pixelRadii) },
  },
};
