import { expect, test } from 'vitest';
import { formatFileSize } from './limits';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [340 * 1024, '340 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [2.54 * 1024 ** 2, '2.5 MB'],
  [1024 ** 3 - 1, '1 GB'],
  [200 * 1024 ** 3, '200 GB'],
])('%d bytes are shown as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
