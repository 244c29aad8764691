import { runInNewContext } from 'node:vm';
import type { ReadingEndpoint } from '../ReadingEndpoint';
import { nativeReadingEndpoint } from './nativeReadingEndpoint';

/** Compiles the adapter as a release bundle does, and runs it without a `process` global. */
function getReleaseBaseUrl(readingUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, READING_URL: readingUrl });
  const { transformFileSync } = jest.requireActual('@babel/core');
  const { code } = transformFileSync(require.resolve('./nativeReadingEndpoint'), {
    envName: 'production',
  });
  const moduleExports: { nativeReadingEndpoint?: ReadingEndpoint } = {};
  runInNewContext(code, { exports: moduleExports, require });
  return moduleExports.nativeReadingEndpoint?.baseUrl;
}

afterEach(() => jest.restoreAllMocks());

it('sends a photo as a file URI body', async () => {
  expect(await nativeReadingEndpoint.createRequestBody('/cache/1.jpg')).toEqual({
    uri: 'file:///cache/1.jpg',
  });
});

it.each([
  ['https://reading.example.com', 'https://reading.example.com'],
  [' HTTPS://Reading.example.com/v1/ ', 'https://reading.example.com/v1'],
  ['', null],
  [undefined, null],
])('inlines READING_URL %p as %p', (readingUrl, expected) => {
  expect(getReleaseBaseUrl(readingUrl)).toBe(expected);
});

it.each([
  'http://reading.example.com',
  'reading.example.com',
  'https://user:password@reading.example.com',
  'https://reading.example.com?key=1',
])('fails the release bundle for READING_URL %p', readingUrl => {
  expect(() => getReleaseBaseUrl(readingUrl)).toThrow('READING_URL must be an https:// URL');
});
