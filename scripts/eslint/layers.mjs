/** Each layer of src/ may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'contexts',
  'services',
  'database',
  'adapters',
  'domain',
];

const LAYERS_WITHOUT_REACT = ['services', 'database', 'domain'];

const DEVICE_LIBRARIES = [
  '@bam.tech/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
  'store-billing',
];

const DEV_CODE_PATTERN = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'src/ must build without dev/ and test/.',
};

const COMMON_PATTERNS = [
  DEV_CODE_PATTERN,
  { group: DEVICE_LIBRARIES, message: 'Only src/adapters/native imports device libraries.' },
  { regex: '/adapters/native/', message: 'Only the phone entries import native adapters.' },
  {
    regex: '^react-native$',
    importNames: ['Linking', 'Alert'],
    message: 'Use an adapter or a sheet.',
  },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Metro does no tree shaking. Import a subpath.',
  },
];

function listForbiddenLayers(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return layer === 'components' ? [...higherLayers, 'services', 'database'] : higherLayers;
}

function createLayerPatterns(layer) {
  const patterns = listForbiddenLayers(layer).map(forbiddenLayer => ({
    regex: `^(\\.\\./)+${forbiddenLayer}/`,
    allowTypeImports: layer === 'screens',
    message: `${layer} must not import ${forbiddenLayer}.`,
  }));
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push({ regex: '^react(-native)?$', message: `${layer} must not import React.` });
  }
  return patterns;
}

function createConfig(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export const layerConfigs = [
  createConfig('src', COMMON_PATTERNS),
  ...LAYERS.map(layer =>
    createConfig(`src/${layer}`, [...COMMON_PATTERNS, ...createLayerPatterns(layer)]),
  ),
  createConfig('src/adapters/native', [DEV_CODE_PATTERN, ...createLayerPatterns('adapters')]),
];
