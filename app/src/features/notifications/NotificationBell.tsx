import { MAX_UNREAD_COUNT } from '@tuition/core/notifications';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { createStyles, Icon, spacing, Text, Touchable, useColors, useIsWideLayout } from '../../ui';
import { useAppBarColor } from '../../ui/AppBar';
import { useNotificationSummary } from './queries';

/** An `AppBar` accessory with the unread count. */
export function NotificationBell() {
  const t = useTranslate();
  const styles = useStyles();
  const colors = useColors();
  const isWide = useIsWideLayout();
  const navigation = useAppNavigation();
  const unreadCount = useNotificationSummary().data?.unreadCount ?? 0;
  const countText = unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <Touchable
      aria-label={
        unreadCount > 0
          ? t('notifications.bellWithUnread', { unreadCount: countText })
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
      style={styles.bell}
    >
      <Icon icon={Bell} color={useAppBarColor()} size={22} />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: isWide ? colors.brand : colors.onBar }]}>
          <Text variant="micro" color={isWide ? 'onBrand' : 'bar'} allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  bell: { alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
}));
