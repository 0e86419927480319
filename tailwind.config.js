const path = require('node:path');
const { colors, COLUMN_WIDTH, fonts, radii, typeScale } = require('./src/theme/tokens');

const mapValues = (record, convert) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value)]));
const rem = (pixels) => `${pixels / 16}rem`;
const px = (pixels) => `${pixels}px`;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 18, 20, 24, 32, 40, 48, 56, 64];

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  // `font-bold` names a Poppins family here; a weight on top of it would be faked by the platform.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind's base styles take the colour of an empty input from gray.400.
    colors: { ...colors, transparent: 'transparent', gray: { 400: colors.outline } },
    fontFamily: mapValues(fonts, (family) => [family]),
    // Type in rem and spacing in px, so a browser's text size scales only the text, as a phone's does.
    fontSize: {
      ...mapValues(typeScale, (sizes) => sizes.map(rem)),
      // Text turns off font scaling for these two.
      display: typeScale.display.map(px),
      'display-lg': typeScale['display-lg'].map(px),
    },
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, px(step * 4)])),
    extend: {
      // No line height, which would push the text of a single-line input off centre on iOS.
      fontSize: { input: rem(typeScale.body[0]) },
      borderRadius: mapValues(radii, px),
      maxWidth: { column: px(COLUMN_WIDTH) },
    },
  },
};
