import { clamp } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

/** Returns the largest size with `aspectRatio` that fits in `viewport`. */
export function fitContent(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Changes the scale while the content under `focus`, measured from the viewport's centre, stays there. */
export function scaleAround(zoom: Zoom, requestedScale: number, focus: Point = { x: 0, y: 0 }): Zoom {
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const factor = scale / zoom.scale;
  return { scale, x: focus.x + (zoom.x - focus.x) * factor, y: focus.y + (zoom.y - focus.y) * factor };
}

/** Limits the offset, so that no edge of the content is dragged into the viewport. */
export function clampOffset({ scale, x, y }: Zoom, content: Size, viewport: Size): Zoom {
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
