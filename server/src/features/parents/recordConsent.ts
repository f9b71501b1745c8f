import type { ConsentForm } from '@tuition/core/parents';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { getRateCounter, type RateLimit } from '../../http';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { recordActivity } from '../activity';
import { queueNotification } from '../notifications';
import { studentCollection } from '../students';
import { consentCollection } from './store';

const CONSENT_RATE_LIMIT: RateLimit = { name: 'consent', maxAttempts: 10, windowSeconds: 3_600 };

export async function recordConsent(
  workspaceScope: WorkspaceScope,
  studentId: string,
  { guardianName, decision }: ConsentForm,
): Promise<void> {
  await getRateCounter(workspaceScope, CONSENT_RATE_LIMIT, studentId).consumeAttempt();
  await runTransaction(workspaceScope, async (scope) => {
    const isGiven = decision === 'give';
    const consent = { isGiven, guardianName, at: scope.now };
    // The filter makes a form that is submitted twice take effect once.
    const { matchedCount } = await getCollection(scope, studentCollection).updateOne(
      { _id: studentId, 'consent.isGiven': { $ne: isGiven } },
      { $set: { consent } },
    );
    if (matchedCount === 0) return;

    await getCollection(scope, consentCollection).insertOne({ _id: createId(), studentId, ...consent });
    const key = isGiven ? 'parents.activity.consentGiven' : 'parents.activity.consentWithdrawn';
    await recordActivity(scope, [{ category: 'students', studentId, message: { key } }]);
    publishChange(scope, [`staff:${scope.workspace._id}`], ['parents']);
    if (isGiven) return;
    await queueNotification(scope, {
      kind: 'workspace',
      audience: { type: 'staff', permission: 'students.manage' },
      message: { key: 'parents.consent.withdrawnNotification' },
      path: `/students/${studentId}?section=parents`,
    });
  });
}
