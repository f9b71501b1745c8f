import type { ServerFeature } from '../../feature';
import { feeListeners } from './listeners';
import { erasePerson, exportPerson } from './personalData';
import { postDuesJob } from './postDues';
import { remindOfExpiryJob } from './remindOfExpiry';
import { buildDuesSheet, buildPaymentsSheet, buildTermsSheet } from './sheets';
import {
  feeAccountCollection,
  feeRecordCollection,
  feeTotalsCollection,
  ledgerEntryCollection,
  receiptCounterCollection,
} from './store';

export const feesFeature: ServerFeature = {
  collections: [
    feeAccountCollection,
    feeRecordCollection,
    feeTotalsCollection,
    ledgerEntryCollection,
    receiptCounterCollection,
  ],
  jobs: [postDuesJob, remindOfExpiryJob],
  listeners: feeListeners,
  listExportSheets: (scope) => [buildDuesSheet(scope), buildPaymentsSheet(scope), buildTermsSheet(scope)],
  exportPerson,
  erasePerson,
};
