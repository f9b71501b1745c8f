import type { PushMessage } from '@tuition/core/notifications';
import { addSeconds } from 'date-fns/addSeconds';
import PQueue from 'p-queue';
import { sessionCollection, userCollection, workspaceCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createId, indexById, type BaseDocument, type CollectionDefinition } from '../../db';
import type { Job } from '../../jobs/job';
import { applyLanguage } from '../../language';
import type { PushOutcome, PushSender } from '../../ports/PushSender';
import type { Scope } from '../../scope';
import { renderPush } from './renderPush';
import {
  notificationCollection,
  pushDeliveryCollection,
  pushDeviceCollection,
  type PushDeliveryDocument,
  type PushDeviceDocument,
} from './store';

const DELIVERIES_PER_BATCH = 250;
const MAX_CONCURRENT_SENDS = 25;
const RETRY_DELAYS_SECONDS = [60, 120, 600, 1_800, 7_200];
/** Longer than a batch takes. The deliveries of a killed process are due again after this long. */
const CLAIM_LIFETIME_SECONDS = 300;

interface PreparedPush {
  device: PushDeviceDocument;
  message: PushMessage;
}

async function loadByIds<Stored extends BaseDocument>(
  scope: Scope,
  definition: CollectionDefinition<Stored>,
  ids: string[],
): Promise<Map<string, Stored>> {
  const pipeline = [{ $match: { _id: { $in: [...new Set(ids)] } } }];
  return indexById(await getUnscopedCollection(scope, definition).aggregate<Stored>(pipeline));
}

/** Keyed by delivery id. A delivery is left out once it is read, or its recipient has signed out of the device. */
async function preparePushes(
  scope: Scope,
  deliveries: PushDeliveryDocument[],
): Promise<Map<string, PreparedPush>> {
  const [notifications, devices, workspaces] = await Promise.all([
    loadByIds(
      scope,
      notificationCollection,
      deliveries.map(({ notificationId }) => notificationId),
    ),
    loadByIds(
      scope,
      pushDeviceCollection,
      deliveries.map(({ deviceId }) => deviceId),
    ),
    loadByIds(
      scope,
      workspaceCollection,
      deliveries.map(({ workspaceId }) => workspaceId),
    ),
  ]);
  const sessionIds = [...devices.values()].map(({ sessionId }) => sessionId);
  const userIds = [...notifications.values()].map(({ userId }) => userId);
  const [sessions, users] = await Promise.all([
    loadByIds(scope, sessionCollection, sessionIds),
    loadByIds(scope, userCollection, userIds),
  ]);

  const pushes = new Map<string, PreparedPush>();
  for (const delivery of deliveries) {
    const notification = notifications.get(delivery.notificationId);
    const device = devices.get(delivery.deviceId);
    const workspace = workspaces.get(delivery.workspaceId);
    if (!notification || notification.isRead || !device || !workspace) continue;
    const session = sessions.get(device.sessionId);
    if (session?.userId !== notification.userId || session.expiresAt <= scope.now) continue;
    const recipientScope = applyLanguage(scope, users.get(notification.userId)?.languageCode);
    pushes.set(delivery._id, { device, message: renderPush(recipientScope, notification, workspace.name) });
  }
  return pushes;
}

async function attemptPush(
  scope: Scope,
  sender: PushSender,
  push: PreparedPush,
): Promise<PushOutcome | 'failed'> {
  const { logger } = scope.runtime;
  const { notificationId } = push.message;
  try {
    const outcome = await sender.sendPush(push.device.target, push.message);
    if (outcome === 'rejected') logger.warn({ notificationId }, 'Push service rejected the message');
    return outcome;
  } catch (error) {
    logger.warn({ err: error, notificationId }, 'Push attempt failed');
    return 'failed';
  }
}

async function sendDeliveries(
  scope: Scope,
  sender: PushSender,
  deliveries: PushDeliveryDocument[],
): Promise<void> {
  const pushes = await preparePushes(scope, deliveries);
  const results = await new PQueue({ concurrency: MAX_CONCURRENT_SENDS }).addAll(
    deliveries.map((delivery) => async () => {
      const push = pushes.get(delivery._id);
      return { delivery, outcome: push ? await attemptPush(scope, sender, push) : 'skipped' };
    }),
  );

  const retries = [];
  const finishedIds: string[] = [];
  const deadDeviceIds: string[] = [];
  for (const { delivery, outcome } of results) {
    const retryDelaySeconds = outcome === 'failed' ? RETRY_DELAYS_SECONDS[delivery.failureCount] : undefined;
    if (outcome === 'unregistered') deadDeviceIds.push(delivery.deviceId);
    if (retryDelaySeconds === undefined) {
      finishedIds.push(delivery._id);
      continue;
    }
    const nextAttemptAt = addSeconds(scope.runtime.services.clock.now(), retryDelaySeconds);
    const update = { $set: { nextAttemptAt, failureCount: delivery.failureCount + 1 } };
    retries.push({ filter: { _id: delivery._id }, update });
  }
  await Promise.all([
    getUnscopedCollection(scope, pushDeliveryCollection).bulkUpdate(retries),
    getUnscopedCollection(scope, pushDeliveryCollection).deleteMany({ _id: { $in: finishedIds } }),
    getUnscopedCollection(scope, pushDeviceCollection).deleteMany({ _id: { $in: deadDeviceIds } }),
  ]);
}

/** Returns those `candidates` that no other run has taken meanwhile. */
async function claimDeliveries(scope: Scope, candidates: BaseDocument[]): Promise<PushDeliveryDocument[]> {
  const deliveries = getUnscopedCollection(scope, pushDeliveryCollection);
  const _id = { $in: candidates.map((candidate) => candidate._id) };
  const claimId = createId();
  const nextAttemptAt = addSeconds(scope.runtime.services.clock.now(), CLAIM_LIFETIME_SECONDS);
  await deliveries.updateMany(
    { _id, nextAttemptAt: { $lte: scope.now } },
    { $set: { claimId, nextAttemptAt } },
  );
  return deliveries.find({ _id, claimId });
}

/** Sends at least once: a crash repeats the batch in progress, and the device collapses the repeat by its tag. */
export const sendPushesJob: Job = {
  name: 'send-pushes',
  intervalSeconds: 2,
  async run(scope) {
    const { pushSender } = scope.runtime.services;
    if (!pushSender) return;
    while (true) {
      const deliveries = await getUnscopedCollection(scope, pushDeliveryCollection).find(
        { nextAttemptAt: { $lte: scope.now } },
        { fields: ['_id'], sort: { nextAttemptAt: 1 }, limit: DELIVERIES_PER_BATCH },
      );
      if (deliveries.length === 0) return;
      await sendDeliveries(scope, pushSender, await claimDeliveries(scope, deliveries));
    }
  },
};
