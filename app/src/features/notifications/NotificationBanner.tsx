import type { UserNotification } from '@tuition/core/notifications';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n';
import {
  Button,
  createStyles,
  Icon,
  IconButton,
  RADIUS,
  Row,
  spacing,
  Stack,
  Text,
  useIsWideLayout,
} from '../../ui';
import { ICONS_BY_KIND } from './kindIcons';

const DISPLAY_DURATION_MS = 10_000;
/** Clears the app bar, so that Back stays within reach. */
const TOP_OFFSET = 72;

interface NotificationBannerProps {
  notification: UserNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification: { id, kind, message },
  onOpen,
  onDismiss,
}: NotificationBannerProps) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  const dismissBanner = useEffectEvent(onDismiss);

  useEffect(() => {
    const timer = setTimeout(() => dismissBanner(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, isWide ? styles.wideBanner : styles.phoneBanner, { top }]}
    >
      <Row gap="none">
        <Icon icon={ICONS_BY_KIND[kind]} color="brand" size={22} />
        <Stack fills padding="md">
          <Text numberOfLines={3}>{t(message.key, message.params)}</Text>
        </Stack>
        <Button variant="text" label={t('notifications.open')} onPress={onOpen} />
        <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    paddingLeft: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  phoneBanner: { left: spacing.sm, right: spacing.sm },
  wideBanner: { right: spacing.xl, width: 420 },
}));
