import { addId } from '../../db';
import { callerApi, staffApi } from '../../http';
import { addStudentNames } from '../students';
import { WEBHOOK_PATH } from './createPaymentRouter';
import { createLink } from './links';
import { confirmReport, listPendingReports, rejectReport } from './reports';
import { canCollectOnline, getPayee, saveSettings } from './settings';

export const paymentLinksRoutes = {
  getSettings: staffApi.paymentLinks.getSettings.handler(async ({ context, input }) => {
    const { method, upiId, gatewayKeys } = await getPayee(context);
    const webhookUrl = `${context.runtime.settings.publicUrl}${WEBHOOK_PATH}/razorpay/${input.workspaceId}`;
    return { method, upiId, keyId: gatewayKeys?.keyId ?? null, webhookUrl };
  }),

  saveSettings: staffApi.paymentLinks.saveSettings.handler(({ context, input }) =>
    saveSettings(context, input),
  ),

  getAvailability: callerApi.paymentLinks.getAvailability.handler(async ({ context }) => ({
    isAvailable: await canCollectOnline(context),
  })),

  create: callerApi.paymentLinks.create.handler(({ context, input }) => createLink(context, input.studentId)),

  listReports: staffApi.paymentLinks.listReports.handler(async ({ context, input }) => {
    const reports = await listPendingReports(context, input.studentId);
    return addStudentNames(context, reports.map(addId));
  }),

  confirmReport: staffApi.paymentLinks.confirmReport.handler(({ context, input }) =>
    confirmReport(context, input.reportId),
  ),

  rejectReport: staffApi.paymentLinks.rejectReport.handler(({ context, input }) =>
    rejectReport(context, input.reportId),
  ),
};
