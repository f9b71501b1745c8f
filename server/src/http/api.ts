/** The only ways to implement an endpoint. Each applies the deadline, the access guard and the write wrapper. */
import { implement, type Middleware } from '@orpc/server';
import type { WorkspaceAccessRule } from '@tuition/core/access';
import { DEFAULT_REQUEST_TIMEOUT_MS, listRoutes, type RouteDescription } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import { createScope } from '../access/crossWorkspace';
import { authorizeAccount, authorizeCaller } from '../access/guard';
import { verifySessionToken } from '../access/sessions';
import { createError } from '../errors';
import { applyLanguage } from '../language';
import type {
  AccountScope,
  CallerScope,
  EnrolledAccountScope,
  Runtime,
  Scope,
  StaffScope,
  StudentScope,
  WorkspaceScope,
} from '../scope';
import { runWrite } from '../writes/runWrite';
import { enforceTimeout } from './enforceTimeout';

export interface RequestContext {
  runtime: Runtime;
  request: { token?: string; idempotencyKey?: string; ipAddress: string; languageCode: string };
}

interface Call {
  route: RouteDescription;
  token: string | undefined;
  input: unknown;
}

const IDEMPOTENCY_KEY_PATTERN = /^[\w-]{16,80}$/;
const routesByName = new Map(listRoutes(contract).map((route) => [route.name, route]));
const implementer = implement(contract).$context<RequestContext>();

function createRuleMismatchError(route: RouteDescription): Error {
  return new Error(`Route ${route.name} uses an implementer that does not match its access rule`);
}

async function admitAnyone(scope: Scope, { route }: Call): Promise<Scope> {
  if (route.meta.access !== 'public') throw createRuleMismatchError(route);
  return scope;
}

function getAccountRule(route: RouteDescription) {
  const rule = route.meta.access;
  if (rule !== 'account' && rule !== 'anySession') throw createRuleMismatchError(route);
  return rule;
}

async function admitAccount(scope: Scope, { route, token }: Call): Promise<AccountScope> {
  const accountScope = await verifySessionToken(scope, token);
  await authorizeAccount(accountScope, getAccountRule(route));
  return accountScope;
}

async function admitEnrolledAccount(scope: Scope, { route, token }: Call): Promise<EnrolledAccountScope> {
  const accountScope = await verifySessionToken(scope, token);
  const linkedEnrolments = await authorizeAccount(accountScope, getAccountRule(route), {
    includesLinkedEnrolments: true,
  });
  return { ...accountScope, linkedEnrolments };
}

async function admitCaller(scope: Scope, { route, token, input }: Call): Promise<CallerScope> {
  if (typeof route.meta.access === 'string') throw createRuleMismatchError(route);
  const rule: WorkspaceAccessRule = route.meta.access;
  return authorizeCaller(await verifySessionToken(scope, token), rule, input);
}

async function admitStaff(scope: Scope, call: Call): Promise<StaffScope> {
  const caller = await admitCaller(scope, call);
  if (!caller.member) throw createRuleMismatchError(call.route);
  return { ...caller, member: caller.member };
}

async function admitStudent(scope: Scope, call: Call): Promise<StudentScope> {
  const caller = await admitCaller(scope, call);
  const [enrolment] = caller.enrolments;
  if (!enrolment) throw createRuleMismatchError(call.route);
  return { ...caller, enrolment };
}

function getIdempotencyKey({ request }: RequestContext): string {
  const key = request.idempotencyKey ?? '';
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) throw createError('BAD_REQUEST', 'errors.missingIdempotencyKey');
  return key;
}

function createGuardMiddleware<AdmittedScope extends Scope & Partial<WorkspaceScope>>(
  admit: (scope: Scope, call: Call) => Promise<AdmittedScope>,
): Middleware<RequestContext, AdmittedScope, unknown, unknown, Record<never, never>, Record<never, never>> {
  return ({ context, path, next }, input) => {
    const route = routesByName.get(path.join('.'));
    if (!route) throw new Error(`Route ${path.join('.')} is not in the contract`);
    const { write: mode = 'transaction', timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS } = route.meta;
    const runHandler = async (scope: AdmittedScope): Promise<unknown> =>
      (await next<Scope>({ context: scope })).output;

    return enforceTimeout(timeoutMs, async () => {
      const requestScope = applyLanguage(
        createScope(context.runtime, timeoutMs),
        context.request.languageCode,
      );
      const scope = await admit(requestScope, {
        route,
        token: context.request.token,
        input,
      });
      if (route.method === 'GET' || mode === 'idempotent')
        return { output: await runHandler(scope), context: scope };
      const callerId = scope.userId ?? 'anonymous';
      const writeRequest = {
        mode,
        timeoutMs,
        recordId: `${callerId}:${getIdempotencyKey(context)}`,
        requestHash: context.runtime.tokens.hashSecret('request', JSON.stringify([route.name, input])),
        queueKey: scope.workspace?._id ?? callerId,
      };
      return { output: await runWrite(scope, writeRequest, runHandler), context: scope };
    });
  };
}

/** For the access rule `public`. */
export const publicApi = implementer.use(createGuardMiddleware(admitAnyone));
/** For the access rules `account` and `anySession`. */
export const accountApi = implementer.use(createGuardMiddleware(admitAccount));
/** As `accountApi`, for a handler that needs the login's enrolments. The guard's command reads them too. */
export const enrolledAccountApi = implementer.use(createGuardMiddleware(admitEnrolledAccount));
/** For an access rule with only `staff`. */
export const staffApi = implementer.use(createGuardMiddleware(admitStaff));
/** For an access rule with only `student`. */
export const studentApi = implementer.use(createGuardMiddleware(admitStudent));
/** For an access rule with both `staff` and `student`. */
export const callerApi = implementer.use(createGuardMiddleware(admitCaller));
