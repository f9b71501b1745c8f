import { MAX_STROKE_POINT_COUNT } from '@tuition/core/classwork';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { eraseNearest, extendStroke } from './drawing';

const tick = { fileId: 'page1', kind: 'tick', points: [[100, 100]] };
const cross = { fileId: 'page1', kind: 'cross', points: [[140, 100]] };

test('a very long stroke stays within the point limit and keeps both ends', () => {
  const points = range(1_000).map((x) => [x, x % 2 === 0 ? 0 : 50]);
  const stroke = points.reduce(extendStroke, []);
  expect(stroke.length).toBeLessThanOrEqual(MAX_STROKE_POINT_COUNT);
  expect([stroke[0], stroke.at(-1)]).toEqual([points[0], points.at(-1)]);
});

test('the eraser removes only the nearest annotation', () => {
  expect(eraseNearest([tick, cross], 'page1', [130, 100])).toEqual([tick]);
});

test('the eraser leaves a distant annotation', () => {
  expect(eraseNearest([tick], 'page1', [500, 500])).toEqual([tick]);
});

test('the eraser leaves other pages', () => {
  expect(eraseNearest([tick], 'page2', [100, 100])).toEqual([tick]);
});
