import type { AnyContractProcedure, InferContractRouterOutputs, InferSchemaOutput } from '@orpc/contract';
import { accountContract } from './account';
import { authContract } from './auth';
import { batchesContract } from './batches';
import { contentContract, submissionsContract } from './classwork';
import { enrolmentsContract } from './enrolments';
import { feesContract } from './fees';
import { filesContract } from './files';
import { homeContract } from './home';
import { joiningContract } from './joining';
import { workspacesContract } from './workspaces';

export const contract = {
  account: accountContract,
  auth: authContract,
  batches: batchesContract,
  content: contentContract,
  enrolments: enrolmentsContract,
  fees: feesContract,
  files: filesContract,
  home: homeContract,
  joining: joiningContract,
  submissions: submissionsContract,
  workspaces: workspacesContract,
};

export type Contract = typeof contract;

type ParsedInputs<Router> = Router extends AnyContractProcedure
  ? InferSchemaOutput<NonNullable<Router['~orpc']['inputSchema']>>
  : { [Name in keyof Router]: ParsedInputs<Router[Name]> };

/** Each endpoint's input as its handler receives it, such as `ApiInputs['batches']['create']`. */
export type ApiInputs = ParsedInputs<Contract>;
/** Each endpoint's response as the client receives it. */
export type ApiOutputs = InferContractRouterOutputs<Contract>;
