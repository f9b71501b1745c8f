import { formatBatchTitle } from '@tuition/core/batches';
import { chunk, groupBy, uniq } from 'es-toolkit';
import type { Document, Filter } from 'mongodb';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../../access';
import { indexById } from '../../../db';
import { createNotFoundError } from '../../../errors';
import type { WorkspaceScope } from '../../../scope';
import { batchCollection, type BatchDocument } from '../../batches';
import { studentCollection } from '../../students';
import {
  feeAccountCollection,
  feeRecordCollection,
  type FeeAccountDocument,
  type FeeRecordDocument,
} from '../store';
import { buildAccount, buildTerms, getById, type Ledger, type LedgerStudent } from './Ledger';

/** Keeps one read's single result document far below MongoDB's 16 MB limit. */
const STUDENTS_PER_READ = 200;

export type RecordFilter = Filter<FeeRecordDocument>;

interface LedgerDocuments {
  students: LedgerStudent[];
  accounts: FeeAccountDocument[];
  records: FeeRecordDocument[];
  enrolments: EnrolmentDocument[];
  batches: BatchDocument[];
}

function buildPipeline(scope: WorkspaceScope, studentIds: string[], extraRecords?: RecordFilter): Document[] {
  const studentId = { $in: studentIds };
  const recordFilters = [
    { balanceInr: { $gt: 0 } },
    { isPosted: false },
    ...(extraRecords ? [extraRecords] : []),
  ];
  function buildLookup(as: string, from: string, filter: Document) {
    return { $lookup: { as, from, pipeline: [{ $match: { workspaceId: scope.workspace._id, ...filter } }] } };
  }
  return [
    { $match: { _id: studentId } },
    { $project: { name: 1, rollNumber: 1, phone: 1, guardianPhone: 1, isApplicant: 1 } },
    { $group: { _id: null, students: { $push: '$$ROOT' } } },
    {
      $lookup: {
        as: 'accounts',
        from: feeAccountCollection.name,
        localField: 'students._id',
        foreignField: '_id',
      },
    },
    buildLookup('records', feeRecordCollection.name, { studentId, $or: recordFilters }),
    buildLookup('enrolments', enrolmentCollection.name, { studentId }),
    {
      $lookup: {
        as: 'batches',
        from: batchCollection.name,
        localField: 'enrolments.batchId',
        foreignField: '_id',
      },
    },
  ];
}

function assembleLedgers(scope: WorkspaceScope, documents: LedgerDocuments): Ledger[] {
  const accountsById = indexById(documents.accounts);
  const recordsByStudentId = groupBy(documents.records, (record) => record.studentId);
  const enrolmentsByStudentId = groupBy(documents.enrolments, (enrolment) => enrolment.studentId);
  return documents.students.map((student) => {
    const account = accountsById.get(student._id) ?? buildAccount(scope, student._id);
    const storedRecords = recordsByStudentId[student._id] ?? [];
    const enrolments = (enrolmentsByStudentId[student._id] ?? []).map((enrolment) => {
      const batch = getById(documents.batches, enrolment.batchId);
      const storedTerms = account.terms.find((terms) => terms.enrolmentId === enrolment._id);
      return {
        ...enrolment,
        batchTitle: formatBatchTitle(batch),
        batchFeeInr: batch.feeMonthlyInr,
        isBatchArchived: batch.archived,
        terms: storedTerms ?? buildTerms(scope, enrolment._id),
      };
    });
    return {
      student,
      account: { ...account, terms: enrolments.map((enrolment) => enrolment.terms) },
      enrolments,
      records: storedRecords.map((record) => ({ ...record })),
      storedRecordsById: indexById(storedRecords),
    };
  });
}

/** Reads ledgers as they are stored. `extraRecords` selects settled records to include; `{}` selects all. */
export async function readLedgers(
  scope: WorkspaceScope,
  studentIds: string[],
  extraRecords?: RecordFilter,
): Promise<Ledger[]> {
  const ledgers: Ledger[] = [];
  for (const chunkIds of chunk(uniq(studentIds), STUDENTS_PER_READ)) {
    const [documents] = await getCollection(scope, studentCollection).aggregate<LedgerDocuments>(
      buildPipeline(scope, chunkIds, extraRecords),
    );
    if (documents) ledgers.push(...assembleLedgers(scope, documents));
  }
  return ledgers;
}

/** Throws a 404 error when the workspace has no such student. */
export async function readLedger(
  scope: WorkspaceScope,
  studentId: string,
  extraRecords?: RecordFilter,
): Promise<Ledger> {
  const [ledger] = await readLedgers(scope, [studentId], extraRecords);
  if (!ledger) throw createNotFoundError();
  return ledger;
}
