import {
  describeIssues,
  formatRupees,
  getDateInZone,
  positiveRupeesSchema,
  toValidationMessage,
} from '@tuition/core/common';
import type { Message } from '@tuition/core/i18n';
import * as z from 'zod';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError, createNotFoundError } from '../../errors';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { recordActivity } from '../activity';
import { queueNotification } from '../notifications';
import type { LinkScope } from './links';
import { recordOnlinePayment } from './recordOnlinePayment';
import { paymentReportCollection, type PaymentReportDocument } from './store';

const MAX_PENDING_REPORTS_PER_STUDENT = 3;
const MAX_LISTED_REPORTS = 20;

const reportFieldsSchema = z.object({
  reference: z
    .string()
    .transform((text) => text.replace(/\s/g, ''))
    .pipe(z.string().regex(/^\d{12}$/, toValidationMessage('paymentLinks.page.invalidReference'))),
  amountInr: positiveRupeesSchema,
});

function publishReportChange(scope: WorkspaceScope): void {
  publishChange(scope, [`staff:${scope.workspace._id}`], ['paymentLinks']);
}

export function listPendingReports(scope: WorkspaceScope, studentId?: string) {
  return getCollection(scope, paymentReportCollection).find(
    { status: 'pending', ...(studentId && { studentId }) },
    { sort: { _id: 1 }, limit: MAX_LISTED_REPORTS },
  );
}

/** Stores a payer's report for staff to confirm. Returns why it was refused, or null. A repeat is accepted. */
export async function submitReport(
  linkScope: LinkScope,
  fields: Record<string, string>,
): Promise<Message | null> {
  const parsed = reportFieldsSchema.safeParse(fields);
  if (!parsed.success)
    return Object.values(describeIssues(parsed.error.issues))[0] ?? { key: 'errors.badRequest' };
  const { reference, amountInr } = parsed.data;
  const { studentId } = linkScope;

  return runSerialTransaction(linkScope, async (scope): Promise<Message | null> => {
    const pendingReports = await listPendingReports(scope, studentId);
    if (pendingReports.some((report) => report.reference === reference)) return null;
    if (pendingReports.length >= MAX_PENDING_REPORTS_PER_STUDENT)
      return { key: 'paymentLinks.page.tooManyReports' };
    const reports = getCollection(scope, paymentReportCollection);
    if (await reports.findOne({ reference })) return { key: 'paymentLinks.page.duplicateReference' };

    await reports.insertOne({
      _id: createId(),
      studentId,
      amountInr,
      reference,
      status: 'pending',
      reportedAt: scope.now,
    });
    await queueNotification(scope, {
      kind: 'fees',
      audience: { type: 'staff', permission: 'fees.manage' },
      message: { key: 'paymentLinks.notifications.reported', params: { amount: formatRupees(amountInr) } },
      path: '/fees',
    });
    publishReportChange(scope);
    return null;
  });
}

function requirePendingReport(report: PaymentReportDocument | null): PaymentReportDocument {
  if (!report) throw createNotFoundError();
  if (report.status !== 'pending') throw createError('CONFLICT', 'paymentLinks.reports.alreadyDecided');
  return report;
}

export async function confirmReport(scope: WorkspaceScope, reportId: string): Promise<void> {
  const report = await getCollection(scope, paymentReportCollection).findOneAndUpdate(
    { _id: reportId },
    { $set: { status: 'confirmed' } },
    { returnDocument: 'before' },
  );
  const { studentId, amountInr, reference, reportedAt } = requirePendingReport(report);
  const paidOn = getDateInZone(reportedAt, scope.workspace.timeZone);
  await recordOnlinePayment(scope, { studentId, amountInr, reference, paidOn });
  publishReportChange(scope);
}

export async function rejectReport(scope: WorkspaceScope, reportId: string): Promise<void> {
  const report = await getCollection(scope, paymentReportCollection).findOne({ _id: reportId });
  const { studentId, amountInr } = requirePendingReport(report);
  await getCollection(scope, paymentReportCollection).deleteOne({ _id: reportId });
  const params = { amount: formatRupees(amountInr) };
  await recordActivity(scope, [
    { category: 'money', studentId, message: { key: 'paymentLinks.activity.rejected', params } },
  ]);
  await queueNotification(scope, {
    kind: 'fees',
    audience: { type: 'students', studentIds: [studentId] },
    message: { key: 'paymentLinks.notifications.rejected', params },
    path: '/fees',
  });
  publishReportChange(scope);
}
