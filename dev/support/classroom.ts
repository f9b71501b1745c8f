/** Builders for tests and demo data. They go through the API wherever the API offers the step. */
import type { Role } from '@tuition/core/access';
import type { BatchFields } from '@tuition/core/batches';
import type { BatchParams, StudentBatchParams } from '@tuition/core/common';
import type { Plan } from '@tuition/core/workspaces';
import { enrolmentCollection, memberCollection, workspaceCollection } from '../../server/src/access';
import { createScope, getUnscopedCollection } from '../../server/src/access/crossWorkspace';
import { createId, type BaseDocument, type CollectionDefinition } from '../../server/src/db';
import { signInUser, type RunningServer, type SignedInUser } from './users';

export interface Institute {
  server: RunningServer;
  owner: SignedInUser;
  workspaceId: string;
}

export interface Classroom extends Institute {
  batchId: string;
  joinCode: string;
  params: BatchParams;
}

export interface EnrolledStudent extends SignedInUser {
  studentId: string;
  enrolmentId: string;
  params: StudentBatchParams;
}

export const DEFAULT_BATCH_FIELDS: BatchFields = {
  subject: 'Maths',
  grade: 'Class 10',
  name: '',
  schedule: [1, 3, 5].map((day) => ({ day, start: '18:00', end: '19:00' })),
  feeMonthlyInr: 1500,
  capacity: 40,
};

/** Direct access to stored documents, across workspaces. */
export function getStoredCollection<Stored extends BaseDocument>(
  server: RunningServer,
  definition: CollectionDefinition<Stored>,
) {
  return getUnscopedCollection(createScope(server.runtime, 600_000), definition);
}

export async function setPlan({ server, workspaceId }: Institute, plan: Plan): Promise<void> {
  await getStoredCollection(server, workspaceCollection).updateOne({ _id: workspaceId }, { $set: { plan } });
}

export async function createInstitute(
  server: RunningServer,
  options: { plan?: Plan; ownerEmail?: string } = {},
): Promise<Institute> {
  const owner = await signInUser(server, 'Asha Verma', options.ownerEmail);
  const { id: workspaceId } = await owner.api.workspaces.create({ name: 'Sunrise Classes', city: 'Pune' });
  const institute = { server, owner, workspaceId };
  if (options.plan) await setPlan(institute, options.plan);
  return institute;
}

export async function addBatch(
  { server, owner, workspaceId }: Institute,
  fields: Partial<BatchFields> = {},
): Promise<Classroom> {
  const { id: batchId } = await owner.api.batches.create({ workspaceId, ...DEFAULT_BATCH_FIELDS, ...fields });
  const params = { workspaceId, batchId };
  const { admission } = await owner.api.batches.get(params);
  if (!admission) throw new Error(`Batch ${batchId} has no admission details for its owner`);
  return { server, owner, workspaceId, batchId, joinCode: admission.joinCode, params };
}

/** Creates a new owner, workspace and batch. */
export async function createClassroom(
  server: RunningServer,
  { plan, ...batchFields }: Partial<BatchFields> & { plan?: Plan } = {},
): Promise<Classroom> {
  return addBatch(await createInstitute(server, { plan }), batchFields);
}

/** Asks to join, as a new login with that name or as an existing user. */
export async function addPendingStudent(
  classroom: Classroom,
  nameOrUser: string | SignedInUser = 'Aarav Mehta',
): Promise<EnrolledStudent> {
  const user = typeof nameOrUser === 'string' ? await signInUser(classroom.server, nameOrUser) : nameOrUser;
  const params = await user.api.joining.join({ code: classroom.joinCode, studentName: user.name });
  const enrolment = await getStoredCollection(classroom.server, enrolmentCollection).findOneOrThrow(params);
  return { ...user, studentId: params.studentId, enrolmentId: enrolment._id, params };
}

export async function addActiveStudent(
  classroom: Classroom,
  nameOrUser?: string | SignedInUser,
): Promise<EnrolledStudent> {
  const student = await addPendingStudent(classroom, nameOrUser);
  await classroom.owner.api.enrolments.approve({
    workspaceId: classroom.workspaceId,
    enrolmentId: student.enrolmentId,
  });
  return student;
}

export async function setValidUntil(
  { owner, workspaceId }: Institute,
  { enrolmentId }: EnrolledStudent,
  validUntil: string | null,
): Promise<void> {
  await owner.api.enrolments.setExpiry({ workspaceId, enrolmentId, validUntil });
}

/** Adds a team member directly, whatever the plan allows. */
export async function addMember(
  { server, workspaceId }: Institute,
  role: Exclude<Role, 'owner'>,
  batchIds: string[] = [],
): Promise<SignedInUser> {
  const user = await signInUser(server, role === 'manager' ? 'Manoj Kulkarni' : 'Tara Nair');
  await getStoredCollection(server, memberCollection).insertOne({
    _id: createId(),
    workspaceId,
    userId: user.userId,
    role,
    batchIds,
  });
  await getStoredCollection(server, workspaceCollection).updateOne(
    { _id: workspaceId },
    { $inc: { 'usage.teamMembers': 1 } },
  );
  return user;
}
