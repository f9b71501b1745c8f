import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { feeRecordCollection } from './store';

/** Lists the students whom `addOpeningBalances` would skip. */
export async function listStudentIdsWithOpeningBalance(scope: WorkspaceScope): Promise<string[]> {
  const records = await getCollection(scope, feeRecordCollection).find(
    { kind: 'opening' },
    { fields: ['studentId'] },
  );
  return records.map((record) => record.studentId);
}
