import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useApiWrite, usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Badge, DataList, Icon, joinDetails, ListRow, Screen } from '../../ui';
import { useSiblings } from '../students';
import { ICONS_BY_KIND } from './kindIcons';
import { useNotificationSummary } from './queries';
import { useOpenNotification } from './useOpenNotification';

export default function NotificationsScreen() {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const { findSibling } = useSiblings();
  const query = usePagedQuery('notifications.list', {});
  const unreadCount = useNotificationSummary().data?.unreadCount ?? 0;
  const markAllRead = useApiWrite('notifications.markAllRead');
  const openNotification = useOpenNotification();
  return (
    <Screen
      width="narrow"
      title={t('notifications.title')}
      actions={[
        {
          label: t('notifications.settings'),
          icon: Settings,
          onPress: () => navigation.navigate('NotificationSettings'),
        },
      ]}
      mainAction={
        unreadCount > 0 && {
          label: t('notifications.markAllRead'),
          icon: CheckCheck,
          onPress: () => markAllRead(undefined),
        }
      }
    >
      <DataList
        query={query}
        empty={{ icon: Bell, title: t('notifications.emptyTitle'), message: t('notifications.emptyMessage') }}
        renderRow={({ id, kind, message, path, studentId, isRead, createdAt }) => (
          <ListRow
            leading={<Icon icon={ICONS_BY_KIND[kind]} color={isRead ? 'muted' : 'brand'} size={22} />}
            title={t(message.key, message.params)}
            color={isRead ? 'muted' : 'text'}
            subtitle={joinDetails(findSibling(studentId)?.name, formatDateTime(createdAt))}
            trailing={isRead ? undefined : <Badge tone="brand" label={t('notifications.unread')} />}
            onPress={() => openNotification({ notificationId: id, path })}
          />
        )}
      />
    </Screen>
  );
}
