import type { UserNotification } from '@tuition/core/notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../ports/DeviceAdapters';
import { NotificationBanner } from './NotificationBanner';
import { useNotificationSummary, usePushPermission } from './queries';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

/** Shows each notification that arrives after it is mounted. */
function ArrivalBanner({ latestUnread }: { latestUnread: UserNotification | null }) {
  const openNotification = useOpenNotification();
  const [shownUntil, setShownUntil] = useState(latestUnread?.createdAt ?? '');
  if (!latestUnread || latestUnread.createdAt <= shownUntil) return null;
  const { id, path, createdAt } = latestUnread;
  return (
    <NotificationBanner
      notification={latestUnread}
      onDismiss={() => setShownUntil(createdAt)}
      onOpen={() => {
        setShownUntil(createdAt);
        openNotification({ notificationId: id, path });
      }}
    />
  );
}

/** Registers the device for push, opens tapped pushes, and shows a banner wherever the system shows nothing. */
export default function NotificationListener() {
  const { push } = useAdapters();
  const { permission } = usePushPermission();
  const { data: summary, isFetchedAfterMount, isStale } = useNotificationSummary();
  // A summary that was fetched just before this component loaded is not fetched again on mounting.
  const [wasFreshAtMount] = useState(!isStale);
  const openPush = useEffectEvent(useOpenNotification());
  usePushRegistration();
  useEffect(() => push.addOpenListener((opened) => openPush(opened)), [push]);

  const isShownBySystem = permission === 'granted' && push.showsInForeground;
  if (isShownBySystem || !summary || !(wasFreshAtMount || isFetchedAfterMount)) return null;
  return <ArrivalBanner latestUnread={summary.latestUnread} />;
}
