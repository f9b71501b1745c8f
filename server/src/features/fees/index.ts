export { addOpeningBalances } from './addCharges';
export { setOwnMonthlyFees } from './adjustDues';
export { buildReceiptPdf } from './buildReceiptPdf';
export { getFeeOverview, getTotalDuesInr } from './getRevenue';
export { describeRecord, getBalanceInr, getBill, getStatement, type Bill } from './getStatement';
export { isReferenceRecorded, recordPayment } from './recordPayment';
