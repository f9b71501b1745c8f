import { meanBy } from 'es-toolkit';
import { PanResponder, type GestureResponderEvent } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import { clampOffset, FITTED_ZOOM, scaleAround, type Point, type Size, type Zoom } from './zoom';

const TAP_MAX_DISTANCE = 10;
const SWIPE_MIN_DISTANCE = 60;
const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomTarget {
  zoomStore: StoreApi<Zoom>;
  content: Size;
  /** `x` and `y` are the page coordinates of its centre. */
  viewport: Size & Point;
  /** Receives 1 for a swipe to the next page, and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

interface TouchSample {
  touchCount: number;
  /** The midpoint of the touches, measured from the viewport's centre. */
  focus: Point;
  /** The distance between two touches, or 0 for one. */
  span: number;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent, centre: Point): TouchSample {
  const touches = [...nativeEvent.touches];
  const [first, second] = touches;
  return {
    touchCount: touches.length,
    focus: {
      x: meanBy(touches, (touch) => touch.pageX) - centre.x,
      y: meanBy(touches, (touch) => touch.pageY) - centre.y,
    },
    span: first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0,
  };
}

/** Recognises pinch, drag, double tap, and a swipe while the content is not zoomed. */
export function createZoomResponder({ zoomStore, content, viewport, onSwipe }: ZoomTarget) {
  let previous: TouchSample | null = null;
  let hasPinched = false;
  let lastTapAt = 0;

  function handleMove(sample: TouchSample): void {
    // The midpoint jumps when a finger is added or lifted.
    if (previous?.touchCount === sample.touchCount) {
      const zoom = clampOffset(zoomStore.getState(), content, viewport);
      const factor = previous.span > 0 ? sample.span / previous.span : 1;
      const { scale, x, y } = scaleAround(zoom, zoom.scale * factor, previous.focus);
      const moved = {
        scale,
        x: x + sample.focus.x - previous.focus.x,
        y: y + sample.focus.y - previous.focus.y,
      };
      zoomStore.setState(clampOffset(moved, content, viewport));
    }
    hasPinched ||= sample.touchCount > 1;
    previous = sample;
  }

  function handleTap(): void {
    const isDoubleTap = Date.now() - lastTapAt < DOUBLE_TAP_INTERVAL_MS;
    lastTapAt = isDoubleTap ? 0 : Date.now();
    if (!isDoubleTap) return;
    const isZoomed = zoomStore.getState().scale > 1;
    zoomStore.setState(isZoomed ? FITTED_ZOOM : scaleAround(FITTED_ZOOM, DOUBLE_TAP_SCALE, previous?.focus));
  }

  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant(event) {
      previous = sampleTouches(event, viewport);
      hasPinched = false;
    },
    onPanResponderMove: (event) => handleMove(sampleTouches(event, viewport)),
    onPanResponderRelease(_event, { dx, dy }) {
      if (hasPinched) return;
      const isSwipe = Math.abs(dx) > Math.max(SWIPE_MIN_DISTANCE, Math.abs(dy));
      if (Math.hypot(dx, dy) < TAP_MAX_DISTANCE) handleTap();
      else if (isSwipe && zoomStore.getState().scale === 1) onSwipe(-Math.sign(dx));
    },
  });
}
