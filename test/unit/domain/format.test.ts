import { formatBytes, formatDuration } from '../../../src/domain/format';

test.each([
  [0, '0 B'],
  [48_300, '48 KB'],
  [999_600, '1.0 MB'],
  [4_900_000, '4.9 MB'],
  [9_990_000, '10 MB'],
  [128_000_000, '128 MB'],
  [5_000_000_000, '5.0 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [204, '3:24'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
