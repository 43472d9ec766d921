const { FONT_FAMILIES, PALETTES } = require('./constants/theme');

function toCssVariables(palette) {
  return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    fontFamily: FONT_FAMILIES,
    borderRadius: { none: '0px', full: '9999px' },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(PALETTES.dark) },
      }),
  ],
};
