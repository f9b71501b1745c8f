import { expect, test } from 'vitest';
import { loadFont } from './loadFont';

test('changing a shaped word does not change the cached one', () => {
  const font = loadFont('noto-sans/files/noto-sans-latin-400');
  const run = font.layout('Total');
  const expectedWidth = run.advanceWidth;
  run.positions[0].xAdvance += 100;
  expect(font.layout('Total').advanceWidth).toBe(expectedWidth);
});
