import { addDaysToDate, dateSchema, emailSchema, getInstantInZone, idSchema } from '@tuition/core/common';
import { planSchema, type Plan } from '@tuition/core/workspaces';
import * as z from 'zod';
import { getCollection, userCollection, workspaceCollection, type WorkspaceDocument } from '../../access';
import { createScope, createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import type { Runtime, Scope, WorkspaceScope } from '../../scope';
import { SetupError } from '../../settings';
import { runSerialTransaction } from '../../writes';
import { applyBestPlan } from './applyBestPlan';
import { subscriptionCollection } from './store';

const USAGE =
  'Usage: npm start -- set-plan <workspace id | owner email> <basic | growth | enterprise> [last day, YYYY-MM-DD]';

const argumentsSchema = z.tuple([z.union([idSchema, emailSchema]), planSchema, dateSchema.optional()]);

async function findWorkspace(scope: Scope, idOrOwnerEmail: string): Promise<WorkspaceDocument> {
  const owner = await getUnscopedCollection(scope, userCollection).findOne({ email: idOrOwnerEmail });
  const workspaces = await getUnscopedCollection(scope, workspaceCollection).find(
    owner ? { ownerId: owner._id } : { _id: idOrOwnerEmail },
  );
  const [workspace] = workspaces;
  if (!workspace) throw new SetupError(`No workspace has the id or owner "${idOrOwnerEmail}".`);
  if (workspaces.length === 1) return workspace;
  const choices = workspaces.map(({ _id, name }) => `  ${_id}  ${JSON.stringify(name)}`);
  throw new SetupError(`${idOrOwnerEmail} owns several workspaces. Pass one id:\n${choices.join('\n')}`);
}

async function saveOperatorGrant(scope: WorkspaceScope, plan: Plan, expiresAt: Date | null): Promise<Plan> {
  const subscriptions = getCollection(scope, subscriptionCollection);
  const { _id } = scope.workspace;
  await subscriptions.deleteOne({ _id });
  if (plan !== 'basic')
    await subscriptions.insertOne({
      _id,
      storeReference: null,
      plan,
      state: 'active',
      expiresAt,
      nextCheckAt: expiresAt,
    });
  await applyBestPlan(scope);
  return (await getCollection(scope, workspaceCollection).findOneOrThrow({})).plan;
}

/** Sets a workspace's plan without a purchase, and returns the line to print. */
export async function runSetPlanCommand(runtime: Runtime, commandArguments: string[]): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments).data;
  if (!parsedArguments) throw new SetupError(USAGE);
  const [idOrOwnerEmail, plan, lastDay] = parsedArguments;

  const workspace = await findWorkspace(createScope(runtime), idOrOwnerEmail);
  const scope = createWorkspaceScope(createScope(runtime), workspace);
  if (lastDay && lastDay < scope.today) throw new SetupError(`The last day, ${lastDay}, is in the past.`);
  const expiresAt = lastDay ? getInstantInZone(addDaysToDate(lastDay, 1), '00:00', workspace.timeZone) : null;
  const effectivePlan = await runSerialTransaction(scope, (transactionScope) =>
    saveOperatorGrant(transactionScope, plan, expiresAt),
  );

  const outcome = `Workspace ${workspace._id} (${JSON.stringify(workspace.name)}) is on ${effectivePlan}`;
  if (effectivePlan !== plan) return `${outcome}, because it has a store subscription to that plan.`;
  return lastDay && plan !== 'basic' ? `${outcome} through ${lastDay}.` : `${outcome}.`;
}
