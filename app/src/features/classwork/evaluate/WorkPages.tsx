import { MAX_ANNOTATION_COUNT, type Annotation, type Submission } from '@tuition/core/classwork';
import { partition } from 'es-toolkit';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeLists } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { createStyles, IconButton, Panel, Row, spacing, Stack, Text, useFeedback } from '../../../ui';
import { AttachmentList, FileViewer, isPdf, StoredImage } from '../../files';
import { AnnotationLayer } from '../AnnotationLayer';
import { eraseNearest, type DrawingTool, type Point } from './drawing';
import { DrawingSurface } from './DrawingSurface';
import { DrawingToolbar } from './DrawingToolbar';

const SCROLL_STEP = 260;

interface WorkPagesProps {
  workspaceId: string;
  submission: Submission;
  annotations: Annotation[];
  onAnnotationsChange: (annotations: Annotation[]) => void;
  /** Scrolls with the pages. */
  header: ReactNode;
}

/** A student's work as one scrolling column, with the tools that mark its photos. */
export function WorkPages({
  workspaceId,
  submission,
  annotations,
  onAnnotationsChange,
  header,
}: WorkPagesProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { showToast } = useFeedback();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const [tool, setTool] = useState<DrawingTool>('tick');
  const [undoStack, setUndoStack] = useState<{ before: Annotation[]; after: Annotation[] }[]>([]);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const [pdfs, pages] = partition(submission.files, isPdf);

  function applyTool(fileId: string, points: Point[]) {
    const changed =
      tool === 'eraser'
        ? points.reduce((remaining, point) => eraseNearest(remaining, fileId, point), annotations)
        : [...annotations, { fileId, kind: tool, points }];
    if (changed.length === annotations.length) return;
    if (tool !== 'eraser' && changed.length > MAX_ANNOTATION_COUNT)
      return showToast(t('submissions.tooManyAnnotations', { maximum: MAX_ANNOTATION_COUNT }));
    setUndoStack([...undoStack, { before: annotations, after: changed }]);
    onAnnotationsChange(changed);
  }

  function undoChange() {
    const change = undoStack.at(-1);
    if (!change) return;
    // Annotations that a colleague has saved since the change stay.
    onAnnotationsChange(mergeLists({ base: change.after, edited: change.before, stored: annotations }));
    setUndoStack(undoStack.slice(0, -1));
  }

  return (
    <Stack fills gap="none">
      {pages.length > 0 && (
        <DrawingToolbar
          tool={tool}
          canUndo={undoStack.length > 0}
          onToolChange={setTool}
          onUndo={undoChange}
          onScroll={(direction) =>
            scrollView.current?.scrollTo({ y: scrollOffset.current + direction * SCROLL_STEP })
          }
        />
      )}
      <ScrollView
        ref={scrollView}
        scrollEnabled={tool !== 'pen'}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
      >
        <Stack gap="sm" style={styles.summary}>
          {header}
          {submission.text !== '' && (
            <Panel>
              <Text selectable>{submission.text}</Text>
            </Panel>
          )}
          <AttachmentList workspaceId={workspaceId} files={pdfs} />
        </Stack>
        {pages.map((file, index) => (
          <View key={file.id}>
            <Row justify="space-between" style={styles.pageHeader}>
              <Text variant="label">{t('submissions.page', { number: index + 1, total: pages.length })}</Text>
              <IconButton
                icon={ZoomIn}
                label={t('submissions.zoomPage', { number: index + 1 })}
                onPress={() => setZoomedIndex(index)}
              />
            </Row>
            <StoredImage workspaceId={workspaceId} file={file}>
              <DrawingSurface
                file={file}
                annotations={annotations}
                tool={tool}
                onDraw={(points) => applyTool(file.id, points)}
              />
            </StoredImage>
          </View>
        ))}
      </ScrollView>
      {zoomedIndex !== null && (
        <FileViewer
          workspaceId={workspaceId}
          files={pages}
          initialIndex={zoomedIndex}
          renderOverlay={(file) => <AnnotationLayer file={file} annotations={annotations} />}
          onClose={() => setZoomedIndex(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  pageHeader: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
}));
