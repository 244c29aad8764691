import { formatByteCount } from './byteCount';

it.each([
  [1, '1 MB'],
  [100_000_000, '100 MB'],
  [999_000_001, '1 GB'],
  [2_310_000_000, '2.4 GB'],
])('rounds %d bytes up to %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
