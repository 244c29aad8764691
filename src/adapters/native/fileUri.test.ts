import fc from 'fast-check';
import { toFilePath, toFileUri } from './fileUri';

it('percent-decodes a file URI', () => {
  expect(toFilePath('file:///tmp/My%20Photos/re%C3%A7u.jpg')).toBe('/tmp/My Photos/reçu.jpg');
});

it('percent-encodes the characters that would end a URI path', () => {
  expect(toFileUri('/cache/50% off #2?.jpg')).toBe('file:///cache/50%25%20off%20%232%3F.jpg');
});

it('converts any path to a URI and back', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }))), segments => {
      const path = `/${segments.join('/')}`;

      expect(toFilePath(toFileUri(path))).toBe(path);
    }),
    { seed: 1 },
  );
});
