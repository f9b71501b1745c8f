import type { ServerFeature } from '../../feature';
import { createCurrentMonthDues } from './dues';
import { feeRecordCollection, paymentCollection } from './store';

export const feesFeature: ServerFeature = {
  collections: [feeRecordCollection, paymentCollection],
  listeners: { enrolmentsActivated: (scope, { enrolments }) => createCurrentMonthDues(scope, enrolments) },
};
