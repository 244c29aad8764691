const plugin = require('tailwindcss/plugin');
const { light, dark } = require('./src/theme/palettes.json');

const createVariables = palette =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'] },
  // Components build these classes from a color name, so Tailwind cannot find them in the source.
  safelist: Object.keys(light).flatMap(name => [`text-${name}`, `bg-${name}`]),
  // Words in the source that Tailwind would take for classes. A phone supports none of them.
  blocklist: [
    'contents',
    'filter',
    'fixed',
    'grid',
    'inline',
    'outline',
    'overline',
    'table',
    'block',
    'static',
    'blur',
    'resize',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map(name => [name, `var(--color-${name})`])),
    },
    extend: {
      fontFamily: {
        serif: ['Fraunces-SemiBold'],
        sans: ['PlusJakartaSans-Medium'],
        strong: ['PlusJakartaSans-Bold'],
        mono: ['IBMPlexMono-Medium'],
      },
      fontSize: {
        display: ['32px', '38px'],
        title: ['24px', '30px'],
        heading: ['19px', '24px'],
        body: ['15px', '22px'],
        caption: ['13px', '18px'],
        chip: ['12px', '16px'],
        overline: ['11px', '16px'],
        tab: ['11px', '14px'],
        'tab-compact': ['10px', '14px'],
        identifier: ['16px', '22px'],
        // A line height moves the text of a single-line TextInput off center on iOS.
        input: '15px',
      },
      letterSpacing: { overline: '0.7px' },
      borderRadius: { control: '14px', selection: '18px', panel: '20px', sheet: '28px' },
      spacing: { 13: '52px', 18: '72px', gutter: '20px', touch: '44px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createVariables(light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(dark) },
      }),
    ),
  ],
};
