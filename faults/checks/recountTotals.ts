import { getMonthOfDate } from '@tuition/core/common';
import { getFinancialYear } from '@tuition/core/fees';
import type { StoredData } from './readStoredData';

/** A name and an amount. The terms of one name are summed, and a name without terms is 0. */
export type Term = [name: string, amount: number];

/** Yields the value of every stored counter and rollup. */
export function* listStoredTotals(data: StoredData): Generator<Term> {
  for (const { _id, usage } of data.workspaces)
    for (const [counter, count] of Object.entries(usage)) yield [`workspace ${_id} ${counter}`, count];
  for (const { _id, activeCount, pendingCount } of data.batches) {
    yield [`batch ${_id} activeCount`, activeCount];
    yield [`batch ${_id} pendingCount`, pendingCount];
  }
  for (const { _id, activeEnrolmentCount } of data.students)
    yield [`student ${_id} activeEnrolmentCount`, activeEnrolmentCount];
  for (const { workspaceId, financialYear, receiptCount } of data.receiptCounters)
    yield [`workspace ${workspaceId} ${financialYear} receiptCount`, receiptCount];
  for (const { studentId, batchId, figures } of data.studentProgress) {
    yield [`studentProgress ${studentId} ${batchId} marks`, figures.marks];
    yield [`studentProgress ${studentId} ${batchId} maxMarks`, figures.maxMarks];
  }

  for (const { _id, balanceInr, credits } of data.feeAccounts) {
    yield [`feeAccount ${_id} balanceInr`, balanceInr];
    for (const { paymentId, amountInr } of credits) yield [`payment ${paymentId} allocatedInr`, amountInr];
  }
  for (const { _id, paidInr, balanceInr, allocations } of data.feeRecords) {
    yield [`feeRecord ${_id} paidInr`, paidInr];
    yield [`feeRecord ${_id} balanceInr`, balanceInr];
    for (const { paymentId, amountInr } of allocations)
      yield [`payment ${paymentId} allocatedInr`, amountInr];
  }
  for (const totals of data.feeTotals) {
    const prefix = `feeTotals ${totals.batchId ?? totals.workspaceId} ${totals.month}`;
    yield [`${prefix} dueInr`, totals.dueInr];
    yield [`${prefix} paidInr`, totals.paidInr];
    yield [`${prefix} collectedInr`, totals.collectedInr];
    for (const [dueOn, balanceInr] of Object.entries(totals.balanceByDueDate ?? {}))
      yield [`${prefix} ${dueOn} balanceInr`, balanceInr];
  }
}

/** Yields the same names as `listStoredTotals`, counted from the documents that each total summarises. */
export function* recountTotals(data: StoredData): Generator<Term> {
  for (const { workspaceId, archived } of data.batches)
    if (!archived) yield [`workspace ${workspaceId} batches`, 1];
  for (const { workspaceId, role } of data.members)
    if (role !== 'owner') yield [`workspace ${workspaceId} teamMembers`, 1];
  for (const { workspaceId, state, sizeBytes } of data.files)
    if (state !== 'deleted') yield [`workspace ${workspaceId} storageBytes`, sizeBytes];
  for (const { workspaceId, activeEnrolmentCount } of data.students)
    if (activeEnrolmentCount > 0) yield [`workspace ${workspaceId} students`, 1];
  for (const { batchId, studentId, status } of data.enrolments) {
    if (status === 'active' || status === 'pending') yield [`batch ${batchId} ${status}Count`, 1];
    if (status === 'active') yield [`student ${studentId} activeEnrolmentCount`, 1];
  }
  for (const submission of data.submissions) {
    const { studentId, marks, maxMarks } = submission;
    if (marks === null) continue;
    for (const batchId of [submission.batchId, null]) {
      yield [`studentProgress ${studentId} ${batchId} marks`, marks];
      yield [`studentProgress ${studentId} ${batchId} maxMarks`, maxMarks ?? 0];
    }
  }

  for (const { _id, workspaceId, paidOn, amountInr } of data.payments) {
    yield [`workspace ${workspaceId} ${getFinancialYear(paidOn)} receiptCount`, 1];
    yield [`payment ${_id} allocatedInr`, amountInr];
    yield [`feeTotals ${workspaceId} ${getMonthOfDate(paidOn)} collectedInr`, amountInr];
  }
  for (const record of data.feeRecords) {
    const { _id, workspaceId, batchId, month, dueInr, paidInr, balanceInr } = record;
    for (const { amountInr } of record.allocations) yield [`feeRecord ${_id} paidInr`, amountInr];
    yield [`feeRecord ${_id} balanceInr`, dueInr - paidInr];
    if (!record.isPosted) continue;
    yield [`feeAccount ${record.studentId} balanceInr`, balanceInr];
    yield [`feeTotals ${workspaceId} ${month} ${record.dueOn} balanceInr`, balanceInr];
    for (const ownerId of batchId ? [workspaceId, batchId] : [workspaceId]) {
      yield [`feeTotals ${ownerId} ${month} dueInr`, dueInr];
      yield [`feeTotals ${ownerId} ${month} paidInr`, paidInr];
    }
  }
}
