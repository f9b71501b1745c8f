import { getDateAtOffset } from '@tuition/core/common';
import { chunk } from 'es-toolkit';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { readLedgers } from './ledger/readLedgers';
import { saveLedgers } from './ledger/saveLedgers';
import { feeAccountCollection } from './store';

/** Small enough that a payment queued behind one transaction does not wait long. */
const STUDENTS_PER_TRANSACTION = 400;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export async function listUnpostedStudentIds(scope: WorkspaceScope): Promise<string[]> {
  const accounts = await getCollection(scope, feeAccountCollection).find(
    { nextPostingOn: { $lte: scope.today } },
    { fields: ['_id'] },
  );
  return accounts.map((account) => account._id);
}

/** Posts every monthly fee and charge of these students that has fallen due. Saving a ledger does that. */
export async function postDues(scope: WorkspaceScope, studentIds: string[]): Promise<void> {
  await saveLedgers(scope, await readLedgers(scope, studentIds));
}

async function postWorkspaceDues(scope: WorkspaceScope): Promise<void> {
  for (const studentIds of chunk(await listUnpostedStudentIds(scope), STUDENTS_PER_TRANSACTION)) {
    await runSerialTransaction(scope, (transactionScope) => postDues(transactionScope, studentIds));
  }
}

export const postDuesJob: Job = {
  name: 'post-dues',
  intervalSeconds: 120,
  async run(scope) {
    const workspaces = await getUnscopedCollection(scope, feeAccountCollection).aggregate<{ _id: string }>([
      { $match: { nextPostingOn: { $lte: getDateAtOffset(scope.now, MAX_UTC_OFFSET_MINUTES) } } },
      { $group: { _id: '$workspaceId' } },
    ]);
    const workspaceIds = workspaces.map((workspace) => workspace._id);
    await runInEachWorkspace(scope.runtime, workspaceIds, postWorkspaceDues);
  },
};
