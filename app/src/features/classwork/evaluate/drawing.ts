import { MAX_STROKE_POINT_COUNT, type Annotation } from '@tuition/core/classwork';
import { minBy } from 'es-toolkit';

export type DrawingTool = Annotation['kind'] | 'eraser';
export type Point = Annotation['points'][number];

/** In annotation coordinates. */
const MIN_POINT_DISTANCE = 3;
const ERASER_RADIUS = 70;

export function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** Appends `point`. A full stroke first drops every second point, so that the pen never stops. */
export function extendStroke(points: Point[], point: Point): Point[] {
  const lastPoint = points.at(-1);
  if (lastPoint && getDistance(lastPoint, point) < MIN_POINT_DISTANCE) return points;
  const keptPoints =
    points.length < MAX_STROKE_POINT_COUNT ? points : points.filter((_point, index) => index % 2 === 0);
  return [...keptPoints, point];
}

/** Removes the annotation of `fileId` that is nearest to `point`, if one is within the eraser's radius. */
export function eraseNearest(annotations: Annotation[], fileId: string, point: Point): Annotation[] {
  const measureDistance = ({ points }: Annotation) =>
    Math.min(...points.map((other) => getDistance(other, point)));
  const nearest = minBy(
    annotations.filter((annotation) => annotation.fileId === fileId),
    measureDistance,
  );
  if (!nearest || measureDistance(nearest) > ERASER_RADIUS) return annotations;
  return annotations.filter((annotation) => annotation !== nearest);
}
