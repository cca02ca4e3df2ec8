const palette = require('./src/utils/palette.json');

// ThemeScope sets one CSS variable per palette token.
const tokenColors = Object.fromEntries(
  Object.keys(palette.light).map(token => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {...tokenColors, transparent: 'transparent', black: '#000000', white: '#FFFFFF'},
    // Android selects a weight of a bundled font by its file name, never by fontWeight.
    fontFamily: {
      regular: 'Mukta-Regular',
      semibold: 'Mukta-SemiBold',
      extrabold: 'Mukta-ExtraBold',
    },
    fontWeight: {},
    // Line heights leave room for Devanagari marks above and below the letters.
    fontSize: {
      total: ['32px', '48px'],
      title: ['20px', '32px'],
      heading: ['16px', '25px'],
      body: ['15px', '24px'],
      secondary: ['13px', '21px'],
      label: ['12px', '19px'],
    },
    extend: {
      borderRadius: {
        badge: '8px',
        tile: '10px',
        control: '12px',
        card: '16px',
        chip: '20px',
        chart: '24px',
        sheet: '30px',
      },
    },
  },
};
