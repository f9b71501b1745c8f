import type { AppFeature } from '../navigation';
import { accountFeature } from './account/feature';
import { batchesFeature } from './batches/feature';
import { classworkFeature } from './classwork/feature';
import { enrolmentsFeature } from './enrolments/feature';
import { feesFeature } from './fees/feature';
import { homeFeature } from './home/feature';
import { joiningFeature } from './joining/feature';
import { plansFeature } from './plans/feature';
import { workspacesFeature } from './workspaces/feature';

export const features: AppFeature[] = [
  accountFeature,
  batchesFeature,
  classworkFeature,
  enrolmentsFeature,
  feesFeature,
  homeFeature,
  joiningFeature,
  plansFeature,
  workspacesFeature,
];
