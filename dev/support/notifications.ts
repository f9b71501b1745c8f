import { randomUUID } from 'node:crypto';
import { translateToEnglish } from '@tuition/core/i18n';
import type { FcmTarget } from '@tuition/core/notifications';
import { fanOutNotificationsJob } from '../../server/src/features/notifications/fanOutDispatches';
import { sendPushesJob } from '../../server/src/features/notifications/sendPushes';
import { runJob } from '../../server/src/jobs/job';
import type { RunningServer, SignedInUser } from './users';

/** Fans out every queued notification and sends the pushes that are due. */
export async function deliverNotifications(server: RunningServer): Promise<void> {
  await runJob(server.runtime, fanOutNotificationsJob);
  await runJob(server.runtime, sendPushesJob);
}

/** Delivers what is queued, then lists the notifications of `user`, newest first, with their English `text`. */
export async function listNotifications(server: RunningServer, user: Pick<SignedInUser, 'api'>) {
  await deliverNotifications(server);
  const { items } = await user.api.notifications.list({ limit: 200 });
  return items.map((item) => ({ ...item, text: translateToEnglish(item.message.key, item.message.params) }));
}

export async function registerPushDevice(user: Pick<SignedInUser, 'api'>): Promise<FcmTarget> {
  const target: FcmTarget = { type: 'fcmToken', token: randomUUID() };
  await user.api.notifications.registerDevice({ target });
  return target;
}
