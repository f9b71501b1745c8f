import type { FileVariant } from '@tuition/core/files';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api';
import { useTranslate } from '../../i18n';
import { createStyles, Icon, RADIUS, Stack, Text, useColors, type QueryState } from '../../ui';
import { getAspectRatio, isPdf, isUnconvertedHeic, useAttachmentUri, type Attachment } from './attachment';

const THUMBNAIL_SIZE = 48;

function ImagePlaceholder({ query }: { query: QueryState<string> }) {
  const t = useTranslate();
  const colors = useColors();
  if (!query.error) return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />;
  const { key, params } = getErrorMessage(query.error);
  return (
    <Stack gap="xs" padding="sm" align="center">
      <Icon icon={ImageOff} />
      <Text variant="caption" align="center">
        {t(key, params)}
      </Text>
    </Stack>
  );
}

interface StoredImageProps {
  workspaceId: string;
  file: Attachment;
  variant?: FileVariant;
  /** By default the picture is as wide as its parent and keeps its own shape. Any other shape crops it. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture once it has loaded. */
  children?: ReactNode;
}

/** A picture that is kept on the device once it has been shown. */
export function StoredImage({ workspaceId, file, variant, style, children }: StoredImageProps) {
  const styles = useStyles();
  const query = useAttachmentUri(workspaceId, file, { variant });
  return (
    <View style={[styles.frame, { aspectRatio: getAspectRatio(file) }, style]}>
      {query.data ? (
        <>
          <Image aria-label={file.name} source={{ uri: query.data }} style={StyleSheet.absoluteFill} />
          {children ? <View style={StyleSheet.absoluteFill}>{children}</View> : null}
        </>
      ) : (
        <ImagePlaceholder query={query} />
      )}
    </View>
  );
}

/** The small square that leads a file's row. */
export function FileThumbnail({ workspaceId, file }: { workspaceId: string; file: Attachment }) {
  const styles = useStyles();
  const { data: uri, error } = useAttachmentUri(workspaceId, file, {
    variant: 'thumbnail',
    isEnabled: !isPdf(file),
  });
  const pictureIcon = error ? ImageOff : ImageIcon;
  return (
    <View aria-hidden style={[styles.frame, styles.thumbnail]}>
      {uri && !isPdf(file) && !isUnconvertedHeic(file) ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={isPdf(file) ? FileText : pictureIcon} color={isPdf(file) ? 'brand' : 'muted'} size={22} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mutedTint,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
  },
}));
