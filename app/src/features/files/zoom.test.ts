import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clampOffset, MAX_SCALE, scaleAround } from './zoom';

const coordinate = fc.integer({ min: -500, max: 500 });
const scale = fc.double({ min: 1, max: MAX_SCALE, noNaN: true });

test('the point under the fingers stays there while the scale changes', () => {
  fc.assert(
    fc.property(
      fc.record({ scale, x: coordinate, y: coordinate }),
      scale,
      coordinate,
      (zoom, newScale, focusX) => {
        const zoomed = scaleAround(zoom, newScale, { x: focusX, y: 0 });
        expect((focusX - zoomed.x) / zoomed.scale).toBeCloseTo((focusX - zoom.x) / zoom.scale);
      },
    ),
  );
});

test('a page cannot be dragged past its edge', () => {
  const zoom = clampOffset(
    { scale: 2, x: 900, y: 900 },
    { width: 360, height: 240 },
    { width: 360, height: 600 },
  );
  expect(zoom).toEqual({ scale: 2, x: 180, y: 0 });
});
