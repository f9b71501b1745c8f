import { ANNOTATION_SCALE, type Annotation } from '@tuition/core/classwork';
import type { FileReference } from '@tuition/core/files';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslate } from '../../i18n';

/** The ink lies on a photo of paper, so it is the same in both colour schemes. */
const INK_BY_KIND = {
  tick: { stroke: '#0B8A3E', strokeWidth: 9 },
  cross: { stroke: '#D6182B', strokeWidth: 9 },
  pen: { stroke: '#D6182B', strokeWidth: 6 },
};

/** `verticalScale` is the page's height over its width. */
function buildPath({ kind, points }: Annotation, verticalScale: number): string {
  const line = `M${points.map(([x, y]) => `${x} ${Math.round(y * verticalScale)}`).join('L')}`;
  if (kind === 'tick') return `${line}m-34 0l24 26l54 -62`;
  if (kind === 'cross') return `${line}m-26 -26l52 52m0 -52l-52 52`;
  // The short segment makes a one-point stroke show as a dot.
  return `${line}l0.1 0`;
}

/** Draws the tutor's marks on `file` over its picture. */
export function AnnotationLayer({ file, annotations }: { file: FileReference; annotations: Annotation[] }) {
  const t = useTranslate();
  const pageAnnotations = annotations.filter(({ fileId }) => fileId === file.id);
  if (pageAnnotations.length === 0) return null;
  const verticalScale = file.width && file.height ? file.height / file.width : 1;
  const countKind = (kind: Annotation['kind']) =>
    pageAnnotations.filter((other) => other.kind === kind).length;
  const counts = {
    tickCount: countKind('tick'),
    crossCount: countKind('cross'),
    strokeCount: countKind('pen'),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('submissions.annotationCounts', counts)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${ANNOTATION_SCALE} ${ANNOTATION_SCALE * verticalScale}`}>
        {pageAnnotations.map((annotation, index) => (
          <Path
            key={index}
            {...INK_BY_KIND[annotation.kind]}
            d={buildPath(annotation, verticalScale)}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
