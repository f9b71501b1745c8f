import { statementSchema } from '@tuition/core/fees';
import { getCollection } from '../../access';
import type { Person } from '../../feature';
import type { WorkspaceScope } from '../../scope';
import { getStatement } from './getStatement';
import { feeAccountCollection, feeRecordCollection, ledgerEntryCollection } from './store';

export async function exportPerson(scope: WorkspaceScope, { studentIds }: Person) {
  const statements = await Promise.all(
    studentIds.map(async (studentId) => statementSchema.parse(await getStatement(scope, studentId))),
  );
  return {
    feeRecords: statements.flatMap((statement) => statement.records),
    payments: statements.flatMap((statement) => statement.entries),
  };
}

/** Erases the free text that could name the person. Amounts, dates and receipt numbers stay. */
export async function erasePerson(scope: WorkspaceScope, { studentIds }: Person): Promise<void> {
  const studentId = { $in: studentIds };
  await getCollection(scope, ledgerEntryCollection).updateMany({ studentId }, { $set: { note: '' } });
  // A UPI reference identifies the payer. A gateway's id stays, so that a repeated webhook credits nothing.
  await getCollection(scope, ledgerEntryCollection).updateMany(
    { studentId, reference: /^\d+$/ },
    { $set: { reference: null } },
  );
  await getCollection(scope, feeRecordCollection).updateMany(
    { studentId },
    { $set: { 'adjustments.$[].reason': '' } },
  );
  const clearedTerms = {
    $cond: [
      '$$this.lastChange',
      { $mergeObjects: ['$$this', { lastChange: { $mergeObjects: ['$$this.lastChange', { reason: '' }] } }] },
      '$$this',
    ],
  };
  await getCollection(scope, feeAccountCollection).updateMany({ _id: studentId }, [
    { $set: { terms: { $map: { input: '$terms', in: clearedTerms } } } },
  ]);
}
