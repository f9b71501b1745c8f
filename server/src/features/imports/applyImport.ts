import { getInstantInZone } from '@tuition/core/common';
import { clamp, zip } from 'es-toolkit';
import { getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { createBatch } from '../batches';
import { createEnrolments, setEnrolmentStatus } from '../enrolments';
import { addOpeningBalances, setOwnMonthlyFees } from '../fees';
import { buildStoredFields, buildStudent, studentCollection, type StudentDocument } from '../students';
import type { ImportPlan, PlannedBatch } from './planImport';
import type { RollPerson } from './RollIndex';

const MIN_NEW_BATCH_CAPACITY = 40;
const MAX_BATCH_CAPACITY = 5_000;

/** Inserts the new people and fills in the details of the others. Returns each person's document. */
async function saveStudents(
  scope: WorkspaceScope,
  people: RollPerson[],
): Promise<Map<RollPerson, StudentDocument>> {
  const entries = people.map(
    (person) =>
      [
        person,
        person.existing ?? buildStudent(scope, { ...person.fields, importKeys: person.newImportKeys }),
      ] as const,
  );
  const students = getCollection(scope, studentCollection);
  await students.insertMany(entries.filter(([person]) => !person.existing).map(([, student]) => student));
  await students.bulkUpdate(
    entries
      .filter(([person]) => person.existing && (person.hasNewDetails || person.newImportKeys.length > 0))
      .map(([person, { _id }]) => ({
        filter: { _id },
        update: {
          $set: buildStoredFields(person.fields),
          $addToSet: { importKeys: { $each: person.newImportKeys } },
        },
      })),
  );
  return new Map(entries);
}

/** Returns the batch's id. A new batch gets a quarter more seats than it needs, rounded up to ten. */
async function saveBatch(
  scope: WorkspaceScope,
  { target, feeMonthlyInr, additions }: PlannedBatch,
): Promise<string> {
  if (target.existing) return target.existing._id;
  const capacity = clamp(
    Math.ceil((additions.length * 1.25) / 10) * 10,
    MIN_NEW_BATCH_CAPACITY,
    MAX_BATCH_CAPACITY,
  );
  return (await createBatch(scope, { ...target.fields, feeMonthlyInr, capacity, schedule: [] }))._id;
}

/** Writes `plan`, which must have been made in the scope's transaction. */
export async function applyImport(scope: WorkspaceScope, plan: ImportPlan): Promise<void> {
  const count = plan.summary.newStudentCount + plan.summary.updatedStudentCount;
  if (count === 0) return;

  const studentsByPerson = await saveStudents(scope, plan.people);
  const requests = [];
  for (const batch of plan.batches) {
    const batchId = await saveBatch(scope, batch);
    for (const { person, row } of batch.additions) {
      const student = studentsByPerson.get(person);
      if (!student) throw new Error(`The person of row ${row.rowNumber} is not in plan.people`);
      requests.push({
        student,
        batchId,
        joinedAt: row.joinedOn
          ? getInstantInZone(row.joinedOn, '00:00', scope.workspace.timeZone)
          : scope.now,
        ownFeeInr: row.feeInr === batch.feeMonthlyInr ? null : row.feeInr,
      });
    }
  }

  const enrolments = await createEnrolments(scope, requests, 'pending');
  await setOwnMonthlyFees(
    scope,
    zip(enrolments, requests).flatMap(([enrolment, { ownFeeInr }]) =>
      ownFeeInr === null ? [] : [{ enrolment, feeInr: ownFeeInr }],
    ),
  );
  await setEnrolmentStatus(scope, enrolments, 'active');
  await addOpeningBalances(
    scope,
    Array.from(studentsByPerson, ([person, student]) => ({
      studentId: student._id,
      amountInr: person.balanceInr,
    })),
  );
  await recordActivity(scope, [
    { category: 'students', studentId: null, message: { key: 'imports.activity', params: { count } } },
  ]);
  publishChange(scope, [`staff:${scope.workspace._id}`], ['students']);
}
