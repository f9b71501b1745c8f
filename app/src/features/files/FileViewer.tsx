import { clamp } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { Suspense, useCallback, useState, type ReactNode } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import { createStyles, EmptyState, IconButton, QueryView, Row, spacing, Spinner, Text } from '../../ui';
import { ToastOutlet } from '../../ui/ToastOutlet';
import {
  getAspectRatio,
  isPdf,
  isUnconvertedHeic,
  useAttachmentUri,
  useShareAttachment,
  type Attachment,
} from './attachment';
import { FITTED_ZOOM, MAX_SCALE, scaleAround, type Zoom } from './zoom';
import { ZoomableView } from './ZoomableView';

export function ZoomButtons({ zoomStore }: { zoomStore: StoreApi<Zoom> }) {
  const t = useTranslate();
  const canZoomOut = useStore(zoomStore, ({ scale }) => scale > 1);
  const canZoomIn = useStore(zoomStore, ({ scale }) => scale < MAX_SCALE);
  const changeScale = (step: number) => zoomStore.setState((zoom) => scaleAround(zoom, zoom.scale + step));
  return (
    <Row gap="none">
      <IconButton
        icon={ZoomOut}
        color="onBar"
        label={t('files.zoomOut')}
        isDisabled={!canZoomOut}
        onPress={() => changeScale(-1)}
      />
      <IconButton
        icon={ZoomIn}
        color="onBar"
        label={t('files.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={() => changeScale(1)}
      />
    </Row>
  );
}

export function PdfDocument({ uri, zoomStore }: { uri: string; zoomStore: StoreApi<Zoom> }) {
  const t = useTranslate();
  const { PdfViewer } = useAdapters();
  const scale = useStore(zoomStore, (zoom) => zoom.scale);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return <EmptyState icon={FileX} title={t('errors.loadFailed')} message={t('files.pdfUnreadable')} />;
  return (
    <Suspense fallback={<Spinner />}>
      <PdfViewer uri={uri} scale={scale} onError={() => setHasFailed(true)} />
    </Suspense>
  );
}

interface FileViewerProps<File extends Attachment> {
  workspaceId: string;
  files: File[];
  initialIndex?: number;
  /** Drawn over a picture, in a box of exactly the picture's shape that zooms with it. It receives no touches. */
  renderOverlay?: (file: File) => ReactNode;
  onClose: () => void;
}

interface FilePageProps extends Pick<FileViewerProps<Attachment>, 'workspaceId' | 'onClose'> {
  file: Attachment;
  overlay: ReactNode;
  zoomStore: StoreApi<Zoom>;
  onSwipe: (step: number) => void;
}

function FilePage({ workspaceId, file, overlay, zoomStore, onSwipe, onClose }: FilePageProps) {
  const t = useTranslate();
  const styles = useStyles();
  const query = useAttachmentUri(workspaceId, file);
  const shareAttachment = useShareAttachment();
  return (
    <>
      <Row style={styles.bar}>
        <IconButton icon={X} color="onBar" label={t('common.close')} onPress={onClose} />
        <Text variant="strong" color="onBar" numberOfLines={1} style={styles.title}>
          {file.name}
        </Text>
        <IconButton
          icon={Share2}
          color="onBar"
          label={t('files.saveOrShare')}
          isDisabled={!query.data}
          onPress={() => shareAttachment(file)}
        />
      </Row>
      <View style={styles.stage}>
        {isUnconvertedHeic(file) ? (
          <EmptyState
            icon={ImageIcon}
            title={t('files.noPreviewTitle')}
            message={t('files.noPreviewMessage')}
          />
        ) : (
          <QueryView query={query}>
            {(uri) =>
              isPdf(file) ? (
                <PdfDocument key={uri} uri={uri} zoomStore={zoomStore} />
              ) : (
                <ZoomableView zoomStore={zoomStore} aspectRatio={getAspectRatio(file)} onSwipe={onSwipe}>
                  {/* Android would otherwise decode the picture at its unzoomed size. */}
                  <Image
                    aria-label={file.name}
                    source={{ uri }}
                    resizeMode="contain"
                    resizeMethod="none"
                    style={StyleSheet.absoluteFill}
                  />
                  {overlay}
                </ZoomableView>
              )
            }
          </QueryView>
        )}
      </View>
    </>
  );
}

/** Shows pictures and PDFs on the whole screen, one at a time. It is opened by rendering it. */
export function FileViewer<File extends Attachment>({
  files,
  initialIndex = 0,
  renderOverlay,
  ...pageProps
}: FileViewerProps<File>) {
  const t = useTranslate();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [zoomStore] = useState(() => createStore(() => FITTED_ZOOM));
  const lastIndex = files.length - 1;
  const changePage = useCallback(
    (step: number) => {
      setIndex((current) => clamp(current + step, 0, lastIndex));
      zoomStore.setState(FITTED_ZOOM);
    },
    [lastIndex, zoomStore],
  );

  const file = files[Math.min(index, lastIndex)];
  if (!file) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={file.name}
      onRequestClose={pageProps.onClose}
    >
      <View
        style={[
          styles.screen,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <FilePage
          {...pageProps}
          file={file}
          overlay={isPdf(file) ? null : renderOverlay?.(file)}
          zoomStore={zoomStore}
          onSwipe={changePage}
        />
        <Row justify={lastIndex > 0 ? 'space-between' : 'center'} style={[styles.bar, styles.toolbar]}>
          {lastIndex > 0 && (
            <Row gap="xs">
              <IconButton
                icon={ChevronLeft}
                color="onBar"
                label={t('files.previousPage')}
                isDisabled={index === 0}
                onPress={() => changePage(-1)}
              />
              <Text aria-live="polite" color="onBar">
                {t('files.pagePosition', { number: index + 1, count: files.length })}
              </Text>
              <IconButton
                icon={ChevronRight}
                color="onBar"
                label={t('files.nextPage')}
                isDisabled={index >= lastIndex}
                onPress={() => changePage(1)}
              />
            </Row>
          )}
          <ZoomButtons zoomStore={zoomStore} />
        </Row>
      </View>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.bar },
  bar: { padding: spacing.xs },
  toolbar: { alignSelf: 'center', width: '100%', maxWidth: 480 },
  title: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center', backgroundColor: colors.mutedTint },
}));
