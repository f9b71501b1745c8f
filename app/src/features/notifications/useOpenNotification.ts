import { useLinkTo } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useApiWrite } from '../../api';
import type { OpenedPush } from '../../ports/Push';

/** Returns a function that opens a notification's screen. Offline, marking it read waits for the connection. */
export function useOpenNotification(): (notification: OpenedPush) => void {
  const linkTo = useLinkTo();
  const { mutate: markRead } = useMutation({ mutationFn: useApiWrite('notifications.markRead') });
  return ({ notificationId, path }) => {
    markRead({ notificationId });
    linkTo(path);
  };
}
