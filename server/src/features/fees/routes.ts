import { createSheetResponse } from '../../documents/spreadsheet';
import { createFieldError } from '../../errors';
import { callerApi, createDownloadResponse, staffApi, studentApi } from '../../http';
import { addBatchCharge, addCharge } from './addCharges';
import { adjustRecord, setTerms } from './adjustDues';
import { buildReceiptPdf } from './buildReceiptPdf';
import { getDayCollection } from './getDayCollection';
import { getRevenue } from './getRevenue';
import { getStaffStatement, getStatement } from './getStatement';
import { listDues, listRecords } from './listDues';
import { recordPayment } from './recordPayment';
import { recordRefund } from './recordRefund';
import { reverseEntry } from './reverseEntry';
import { buildDuesSheet, buildPaymentsSheet } from './sheets';

export const feesRoutes = {
  listDues: staffApi.fees.listDues.handler(({ context, input }) => listDues(context, input)),

  listRecords: staffApi.fees.listRecords.handler(({ context, input }) => listRecords(context, input)),

  getDayCollection: staffApi.fees.getDayCollection.handler(({ context, input }) =>
    getDayCollection(context, input),
  ),

  getRevenue: staffApi.fees.getRevenue.handler(({ context, input }) => getRevenue(context, input.month)),

  exportSheet: staffApi.fees.exportSheet.handler(({ context, input }) => {
    if (input.toDate < input.fromDate) throw createFieldError('toDate', 'fees.export.invalidRange');
    const buildSheet = input.sheet === 'dues' ? buildDuesSheet : buildPaymentsSheet;
    return createSheetResponse(buildSheet(context, input), input.format);
  }),

  getStatement: staffApi.fees.getStatement.handler(({ context, input }) =>
    getStaffStatement(context, input.studentId),
  ),

  getOwnStatement: studentApi.fees.getOwnStatement.handler(({ context, input }) =>
    getStatement(context, input.studentId),
  ),

  downloadReceipt: callerApi.fees.downloadReceipt.handler(async ({ context, input }) =>
    createDownloadResponse(await buildReceiptPdf(context, input)),
  ),

  recordPayment: staffApi.fees.recordPayment.handler(({ context, input }) => recordPayment(context, input)),

  recordRefund: staffApi.fees.recordRefund.handler(async ({ context, input }) => ({
    id: await recordRefund(context, input),
  })),

  reverseEntry: staffApi.fees.reverseEntry.handler(async ({ context, input }) => ({
    id: await reverseEntry(context, input),
  })),

  addCharge: staffApi.fees.addCharge.handler(({ context, input }) =>
    addCharge(context, [{ studentId: input.studentId, batchId: null }], input),
  ),

  addBatchCharge: staffApi.fees.addBatchCharge.handler(async ({ context, input }) => ({
    studentCount: await addBatchCharge(context, input.batchId, input),
  })),

  adjustRecord: staffApi.fees.adjustRecord.handler(({ context, input }) => adjustRecord(context, input)),

  setTerms: staffApi.fees.setTerms.handler(({ context, input }) => setTerms(context, input)),
};
