import { ANNOTATION_SCALE, type Annotation } from '@tuition/core/classwork';
import type { FileReference } from '@tuition/core/files';
import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AnnotationLayer } from '../AnnotationLayer';
import { extendStroke, getDistance, type DrawingTool, type Point } from './drawing';

/** A touch that moves further, in annotation coordinates, is a scroll and not a tap. */
const MAX_TAP_DISTANCE = 25;

interface DrawingSurfaceProps {
  file: FileReference;
  annotations: Annotation[];
  tool: DrawingTool;
  /** Receives the stroke of the pen, or the one point of any other tool's tap. */
  onDraw: (points: Point[]) => void;
}

function toCoordinate(offset: number, length: number): number {
  return Math.round(clamp(offset / length, 0, 1) * ANNOTATION_SCALE);
}

/** Fills a page's picture and turns touches on it into points. */
export function DrawingSurface({ file, annotations, tool, onDraw }: DrawingSurfaceProps) {
  const size = useRef({ width: 1, height: 1 });
  const gesture = useRef({ left: 0, top: 0, points: [] as Point[] });
  const [liveStroke, setLiveStroke] = useState<Annotation[]>([]);
  const isPen = tool === 'pen';

  function addPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { left, top } = gesture.current;
    const point: Point = [
      toCoordinate(pageX - left, size.current.width),
      toCoordinate(pageY - top, size.current.height),
    ];
    const points = extendStroke(gesture.current.points, point);
    gesture.current.points = points;
    if (isPen) setLiveStroke([{ fileId: file.id, kind: 'pen', points }]);
  }

  /** Returns true to stop a native scroll view from taking the touch. */
  function startGesture(event: GestureResponderEvent): boolean {
    // `locationX` is unreliable once a finger leaves the view, so later points are measured from this origin.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    gesture.current = { left: pageX - locationX, top: pageY - locationY, points: [] };
    addPoint(event);
    return isPen;
  }

  function endGesture() {
    const { points } = gesture.current;
    const [firstPoint] = points;
    setLiveStroke([]);
    if (isPen) onDraw(points);
    else if (firstPoint && points.every((point) => getDistance(firstPoint, point) <= MAX_TAP_DISTANCE))
      onDraw([firstPoint]);
  }

  return (
    <View
      testID="drawing-surface"
      style={[StyleSheet.absoluteFill, styles.surface]}
      onLayout={({ nativeEvent }) => {
        size.current = nativeEvent.layout;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => !isPen}
      onResponderGrant={startGesture}
      onResponderMove={addPoint}
      onResponderRelease={endGesture}
      onResponderTerminate={() => setLiveStroke([])}
    >
      <AnnotationLayer file={file} annotations={[...annotations, ...liveStroke]} />
    </View>
  );
}

const styles = StyleSheet.create({ surface: { cursor: 'pointer' } });
