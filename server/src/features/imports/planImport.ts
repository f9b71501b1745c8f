import { hasPermission } from '@tuition/core/access';
import type { Message } from '@tuition/core/i18n';
import type { ImportProblem, ImportSummary } from '@tuition/core/imports';
import { compact, countBy, groupBy, maxBy, sumBy, uniq } from 'es-toolkit';
import { enrolmentCollection, getCollection } from '../../access';
import { createError } from '../../errors';
import type { StaffScope } from '../../scope';
import { batchCollection } from '../batches';
import { listStudentIdsWithOpeningBalance } from '../fees';
import { studentCollection } from '../students';
import { BatchIndex, type TargetBatch } from './BatchIndex';
import { isInactiveRow, parseRow, type ParsedRow } from './parseRow';
import type { Table } from './readTable';
import { RollIndex, type RollPerson } from './RollIndex';

const DETAIL_FIELDS = ['rollNumber', 'phone', 'email', 'guardianName', 'guardianPhone'] as const;

/** A row that adds a student, an enrolment or both. Only such a row's fee is imported. */
export interface Addition {
  row: ParsedRow;
  person: RollPerson;
  batch: TargetBatch | null;
}

export interface PlannedBatch {
  target: TargetBatch;
  feeMonthlyInr: number;
  additions: Addition[];
}

export interface ImportPlan {
  people: RollPerson[];
  additions: Addition[];
  batches: PlannedBatch[];
  problems: ImportProblem[];
  summary: ImportSummary;
}

interface PlanContext {
  roll: RollIndex;
  batchIndex: BatchIndex;
  defaultBatch: TargetBatch | null;
  canCreateBatches: boolean;
  studentIdsWithOpeningBalance: Set<string>;
  additions: Addition[];
}

async function loadPlanContext(scope: StaffScope, defaultBatchId: string | undefined): Promise<PlanContext> {
  const batchIndex = new BatchIndex(await getCollection(scope, batchCollection).find({ archived: false }));
  const defaultBatch = defaultBatchId ? batchIndex.findBatchById(defaultBatchId) : null;
  if (defaultBatch === undefined) throw createError('CONFLICT', 'batches.archivedNotice');

  // Anyone with a join code can apply under any name, so approval, not the import, matches an applicant.
  const students = await getCollection(scope, studentCollection).find(
    { isApplicant: { $ne: true } },
    { sort: { sortName: 1, _id: 1 } },
  );
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    {},
    { fields: ['studentId', 'batchId'] },
  );
  const enrolmentsByStudentId = groupBy(enrolments, (enrolment) => enrolment.studentId);
  const roll = new RollIndex();
  for (const student of students) {
    const batches = (enrolmentsByStudentId[student._id] ?? []).map(({ batchId }) =>
      batchIndex.findBatchById(batchId),
    );
    roll.addPerson(student, student, compact(batches));
  }
  const canCreateBatches = hasPermission(scope.member.role, 'batches.manage');
  const studentIdsWithOpeningBalance = new Set(await listStudentIdsWithOpeningBalance(scope));
  return { roll, batchIndex, defaultBatch, canCreateBatches, studentIdsWithOpeningBalance, additions: [] };
}

function resolveBatch(
  context: PlanContext,
  row: ParsedRow,
): { batch: TargetBatch | null } | { problem: Message } {
  if (!row.grade && !row.batch) return { batch: context.defaultBatch };
  const params = { value: compact([row.grade, row.batch]).join(' ') };
  const [batch, otherBatch] = context.batchIndex.resolveBatches(row);
  if (!batch) return { problem: { key: 'imports.problems.tooLong', params } };
  if (otherBatch) return { problem: { key: 'imports.problems.ambiguousBatch', params } };
  if (!batch.existing && !context.canCreateBatches)
    return { problem: { key: 'imports.problems.unknownBatch', params } };
  return { batch };
}

/** An import never overwrites a detail, because staff may have corrected it since the sheet was made. */
function fillEmptyDetails(person: RollPerson, { student }: ParsedRow): void {
  for (const field of DETAIL_FIELDS) {
    if (person.fields[field] || !student[field]) continue;
    person.fields[field] = student[field];
    person.hasNewDetails = true;
  }
}

function buildImportKey(scope: StaffScope, { student, grade, batch }: ParsedRow): string {
  return scope.runtime.tokens.hashSecret('import-row', JSON.stringify([student, grade, batch]).toLowerCase());
}

/** Adds the row's effect to `context`, or returns the problems that prevent it. */
function planRow(context: PlanContext, row: ParsedRow, importKey: string): Message[] {
  const resolution = resolveBatch(context, row);
  if ('problem' in resolution) return [resolution.problem];
  const { batch } = resolution;
  if (!batch && row.feeInr) return [{ key: 'imports.problems.feeWithoutBatch' }];

  const importedPerson = context.roll.findPersonByImportKey(importKey);
  if (!importedPerson && context.roll.hasTooManyNamesakes(row.student.name))
    return [{ key: 'imports.problems.tooManyNamesakes' }];
  const knownPerson = importedPerson ?? context.roll.findPerson(row.student, batch);
  const person = knownPerson ?? context.roll.addPerson(row.student, null, []);
  if (!importedPerson) person.newImportKeys.push(importKey);

  const earlierRowNumber = person.rowNumbers.get(batch);
  if (earlierRowNumber)
    return [{ key: 'imports.problems.repeatedRow', params: { rowNumber: earlierRowNumber } }];
  const isAddition = !knownPerson || (batch !== null && !person.batches.has(batch));
  const hasOpeningBalance =
    person.existing !== null && context.studentIdsWithOpeningBalance.has(person.existing._id);
  if (isAddition && hasOpeningBalance && row.balanceInr > 0)
    return [{ key: 'imports.problems.secondBalance' }];

  person.rowNumbers.set(batch, row.rowNumber);
  fillEmptyDetails(person, row);
  if (!hasOpeningBalance) person.balanceInr += row.balanceInr;
  if (isAddition) context.additions.push({ row, person, batch });
  if (batch) person.batches.add(batch);
  return [];
}

/** Returns the most frequent fee, and the highest of several, since a lower one is usually a concession. */
function findUsualFee(additions: Addition[]): number {
  const fees = additions.flatMap(({ row }) => row.feeInr ?? []).sort((first, second) => second - first);
  const countsByFee = countBy(fees, (feeInr) => feeInr);
  return maxBy(fees, (feeInr) => countsByFee[feeInr] ?? 0) ?? 0;
}

function listPlannedBatches(allAdditions: Addition[]): PlannedBatch[] {
  const additionsByBatch = new Map<TargetBatch, Addition[]>();
  for (const addition of allAdditions) {
    if (!addition.batch) continue;
    const additions = additionsByBatch.get(addition.batch) ?? [];
    additions.push(addition);
    additionsByBatch.set(addition.batch, additions);
  }
  return Array.from(additionsByBatch, ([target, additions]) => ({
    target,
    additions,
    feeMonthlyInr: target.existing?.feeMonthlyInr ?? findUsualFee(additions),
  }));
}

/** Works out what importing `table` would change. It writes nothing. */
export async function planImport(
  scope: StaffScope,
  table: Table,
  defaultBatchId: string | undefined,
): Promise<ImportPlan> {
  const context = await loadPlanContext(scope, defaultBatchId);
  const activeRows = table.rows.filter((tableRow) => !isInactiveRow(tableRow));
  const problems: ImportProblem[] = [];
  for (const tableRow of activeRows) {
    const { row, problems: cellProblems } = parseRow(tableRow, table.dateOrder ?? 'dayFirst');
    const messages =
      cellProblems.length > 0 ? cellProblems : planRow(context, row, buildImportKey(scope, row));
    problems.push(
      ...messages.map((message) => ({ rowNumber: row.rowNumber, name: row.student.name, message })),
    );
  }

  const { additions } = context;
  const people = context.roll.listNamedPeople();
  const batches = listPlannedBatches(additions);
  const addedPeople = new Set(additions.map((addition) => addition.person));
  const existingPeople = people.filter((person) => person.existing);
  const updatedStudentCount = existingPeople.filter(
    (person) => person.hasNewDetails || person.balanceInr > 0 || addedPeople.has(person),
  ).length;
  const summary = {
    newStudentCount: people.length - existingPeople.length,
    updatedStudentCount,
    unchangedStudentCount: existingPeople.length - updatedStudentCount,
    withoutBatchCount: additions.filter((addition) => addition.person.batches.size === 0).length,
    newBatchCount: batches.filter((batch) => !batch.target.existing).length,
    balanceInr: sumBy(people, (person) => person.balanceInr),
    problemRowCount: uniq(problems.map((problem) => problem.rowNumber)).length,
    inactiveRowCount: table.rows.length - activeRows.length,
  };
  return { people, additions, batches, problems, summary };
}
