export { addOpeningBalances } from './addCharges';
export { setOwnMonthlyFees } from './adjustDues';
export { buildReceiptPdf } from './buildReceiptPdf';
export { getFeeOverview } from './getRevenue';
export { describeRecord, getBalanceInr, getBill, getStatement, type Bill } from './getStatement';
export { listStudentIdsWithOpeningBalance } from './listStudentIdsWithOpeningBalance';
export { isReferenceRecorded, recordPayment } from './recordPayment';
