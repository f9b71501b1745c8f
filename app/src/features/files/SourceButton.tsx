import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator } from 'react-native';
import { useTranslate } from '../../i18n';
import { createStyles, Icon, RADIUS, spacing, Text, Touchable, useAction, useColors } from '../../ui';
import type { FileSource } from './usePickFiles';

const BUTTONS_BY_SOURCE = {
  camera: { icon: Camera, labelKey: 'files.takePhoto' },
  photos: { icon: Images, labelKey: 'files.choosePhotos' },
  pdf: { icon: FileText, labelKey: 'files.choosePdf' },
} as const;

/** Its label is below its icon, so that three fit side by side on a narrow phone. */
export function SourceButton({ source, onPress }: { source: FileSource; onPress: () => Promise<void> }) {
  const t = useTranslate();
  const styles = useStyles();
  const colors = useColors();
  const { isPending, runAction } = useAction(onPress);
  const { icon, labelKey } = BUTTONS_BY_SOURCE[source];
  return (
    <Touchable aria-busy={isPending} onPress={runAction} style={styles.button}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <Icon icon={icon} color="brand" />
      )}
      <Text variant="label" color="brand" align="center">
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: RADIUS,
    backgroundColor: colors.brandTint,
  },
}));
