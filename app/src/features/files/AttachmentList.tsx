import { formatFileSize } from '@tuition/core/files';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api';
import { useTranslate } from '../../i18n';
import {
  createStyles,
  joinDetails,
  ListRow,
  RADIUS,
  Row,
  RowGroup,
  spacing,
  Stack,
  Text,
  Touchable,
} from '../../ui';
import {
  getAspectRatio,
  getAttachmentKey,
  isPdf,
  isSavedAutomatically,
  useAttachmentUri,
  type Attachment,
} from './attachment';
import { FileViewer } from './FileViewer';
import { FileThumbnail, StoredImage } from './StoredImage';

const DEFAULT_PICTURE_HEIGHT = 320;
const MIN_PICTURE_WIDTH = 88;

function PdfRow({
  workspaceId,
  file,
  onPress,
}: {
  workspaceId: string;
  file: Attachment;
  onPress: () => void;
}) {
  const t = useTranslate();
  const query = useAttachmentUri(workspaceId, file, { isEnabled: isSavedAutomatically(file) });

  function describeState(): string {
    if (query.data) return t('files.savedOnDevice');
    if (query.isFetching) return t('files.downloading');
    if (!query.error) return t('files.tapToOpen');
    const { key, params } = getErrorMessage(query.error);
    return t(key, params);
  }

  return (
    <ListRow
      leading={<FileThumbnail workspaceId={workspaceId} file={file} />}
      title={file.name}
      subtitle={joinDetails(formatFileSize(file.sizeBytes), describeState())}
      onPress={onPress}
    />
  );
}

interface AttachmentListProps<File extends Attachment> {
  workspaceId: string;
  files: File[];
  /** The greatest height of a picture. */
  pictureHeight?: number;
  /** Drawn over each picture, here and in the viewer, in a box of exactly the picture's shape. */
  renderOverlay?: (file: File) => ReactNode;
}

/** Shows pictures in page order and PDFs as rows, saves them for offline use, and opens them in `FileViewer`. */
export function AttachmentList<File extends Attachment>({
  workspaceId,
  files,
  pictureHeight = DEFAULT_PICTURE_HEIGHT,
  renderOverlay,
}: AttachmentListProps<File>) {
  const t = useTranslate();
  const styles = useStyles();
  const [viewer, setViewer] = useState<{ files: File[]; initialIndex?: number } | null>(null);
  const [pdfs, pictures] = partition(files, isPdf);
  const hasPages = pictures.length > 1;
  if (files.length === 0) return null;

  return (
    <Stack gap="sm">
      {pictures.length > 0 && (
        <Row wraps align="flex-start">
          {pictures.map((file, index) => (
            <Touchable
              key={getAttachmentKey(file)}
              aria-label={t('files.open', {
                name: hasPages ? t('files.page', { number: index + 1 }) : file.name,
              })}
              onPress={() => setViewer({ files: pictures, initialIndex: index })}
              style={[
                styles.picture,
                {
                  width: Math.max(MIN_PICTURE_WIDTH, pictureHeight * getAspectRatio(file)),
                  maxHeight: pictureHeight,
                  maxWidth: hasPages ? '48%' : '100%',
                },
              ]}
            >
              <StoredImage workspaceId={workspaceId} file={file}>
                {renderOverlay?.(file)}
              </StoredImage>
              {hasPages && (
                <View style={styles.pageNumber}>
                  <Text variant="micro" color="onBar">
                    {index + 1}
                  </Text>
                </View>
              )}
            </Touchable>
          ))}
        </Row>
      )}
      <RowGroup>
        {pdfs.map((file) => (
          <PdfRow
            key={getAttachmentKey(file)}
            workspaceId={workspaceId}
            file={file}
            onPress={() => setViewer({ files: [file] })}
          />
        ))}
      </RowGroup>
      {viewer && (
        <FileViewer
          {...viewer}
          workspaceId={workspaceId}
          renderOverlay={renderOverlay}
          onClose={() => setViewer(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  picture: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    overflow: 'hidden',
  },
  pageNumber: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.bar,
  },
}));
