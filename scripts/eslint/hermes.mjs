const message = 'Hermes does not implement this API, although Node and browsers do.';

const MISSING_GLOBALS = [
  'TextDecoder',
  'structuredClone',
  'crypto',
  'Temporal',
  'Iterator',
  'Buffer',
  'document',
  'window',
  'localStorage',
];

const MISSING_STATIC_MEMBERS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Uint8Array: ['fromBase64'],
  RegExp: ['escape'],
  AbortSignal: ['timeout', 'any'],
  Intl: [
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ],
};

const MISSING_METHODS = ['toSorted', 'formatToParts', 'throwIfAborted'];

/** Rejects the APIs that pass in Jest and the preview but are absent on a phone. */
export const hermesConfig = {
  files: ['{src,contracts,modules}/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map(property => ({ property, message })),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map(property => ({ object, property, message })),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
      {
        selector:
          'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
        message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
      },
    ],
  },
};
