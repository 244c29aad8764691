const path = require('node:path');
const appConfig = require('../../../tailwind.config');

/** Mirrors `maxFontSizeMultiplier` in Typography. */
const MAX_SCALES = { display: 1.25, title: 1.5, heading: 1.7, tab: 1, 'tab-compact': 1 };

/** The browser has no system text size, so font sizes follow the `--text-scale` variable. */
function scaleFontSize([name, value]) {
  const scaleLength = length =>
    `calc(${length} * min(var(--text-scale, 1), ${MAX_SCALES[name] ?? 2}))`;
  return [name, Array.isArray(value) ? value.map(scaleLength) : scaleLength(value)];
}

module.exports = {
  presets: [appConfig],
  content: [path.join(__dirname, '../../../src/**/*.{ts,tsx}')],
  theme: {
    extend: {
      fontSize: Object.fromEntries(
        Object.entries(appConfig.theme.extend.fontSize).map(scaleFontSize),
      ),
    },
  },
};
