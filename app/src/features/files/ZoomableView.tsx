import { useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';
import { createZoomResponder } from './createZoomResponder';
import { clampOffset, fitContent, type Zoom } from './zoom';

interface ZoomableViewProps {
  /** A store, so that a gesture renders only this view and not its children. */
  zoomStore: StoreApi<Zoom>;
  aspectRatio: number;
  /** Must keep its identity during a gesture. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Fills its parent, and shows `children` in a box of `aspectRatio` that can be zoomed and dragged. */
export function ZoomableView({ zoomStore, aspectRatio, onSwipe, children }: ZoomableViewProps) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [viewport, setViewport] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const content = useMemo(() => fitContent(viewport, aspectRatio), [viewport, aspectRatio]);
  const { panHandlers } = useMemo(
    () => createZoomResponder({ zoomStore, content, viewport, onSwipe }),
    [zoomStore, content, viewport, onSwipe],
  );
  const { scale, x, y } = clampOffset(useStore(zoomStore), content, viewport);

  function measureViewport() {
    viewRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
      setViewport({ width, height, x: pageX + width / 2, y: pageY + height / 2 }),
    );
  }

  return (
    <View
      ref={viewRef}
      id="zoomable-view"
      onLayout={measureViewport}
      style={styles.viewport}
      {...panHandlers}
    >
      <View
        style={[styles.content, content, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
