import {
  addActiveStudent,
  addBatch,
  addMember,
  addPendingStudent,
  createClassroom,
  createInstitute,
  setValidUntil,
} from '../support/classroom';
import type { TestServer } from './startTestServer';

/** One Enterprise workspace with a caller of every kind. `student` owns whatever a case creates for a student. */
export async function createAccessFixture(server: TestServer) {
  const [classroom, otherInstitute] = await Promise.all([
    createClassroom(server, { plan: 'enterprise' }),
    createInstitute(server),
  ]);
  const otherBatch = await addBatch(classroom, { subject: 'Science' });
  const [manager, assignedTeacher, unassignedTeacher, pendingStudent, student, expiredStudent, classmate] =
    await Promise.all([
      addMember(classroom, 'manager'),
      addMember(classroom, 'teacher', [classroom.batchId]),
      addMember(classroom, 'teacher', [otherBatch.batchId]),
      addPendingStudent(classroom, 'Pooja Shah'),
      addActiveStudent(classroom, 'Aarav Mehta'),
      addActiveStudent(classroom, 'Esha Rao'),
      addActiveStudent(classroom, 'Chirag Jain'),
    ]);
  await setValidUntil(classroom, expiredStudent, '2020-01-31');
  return {
    ...classroom,
    server,
    otherBatch,
    outsider: otherInstitute.owner,
    manager,
    assignedTeacher,
    unassignedTeacher,
    pendingStudent,
    student,
    expiredStudent,
    classmate,
  };
}

export const STAFF_CALLERS = ['owner', 'manager', 'assignedTeacher', 'unassignedTeacher'] as const;
export const STUDENT_CALLERS = ['pendingStudent', 'student', 'expiredStudent', 'classmate'] as const;
export const SIGNED_IN_CALLERS = ['outsider', ...STAFF_CALLERS, ...STUDENT_CALLERS] as const;
export const ALL_CALLERS = ['anonymous', ...SIGNED_IN_CALLERS] as const;

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
export type CallerName = (typeof ALL_CALLERS)[number];

/** Keyed by route name. The expectations are written from the product's rules, not from the contract. */
export type AccessCases = Record<
  string,
  {
    /** These callers must succeed. Every other caller must be refused. */
    allowed: readonly CallerName[];
    /** Creates what the request needs and returns a valid input. It runs once per caller. */
    buildInput?: (fixture: AccessFixture, caller: CallerName) => unknown;
    /** Set when a successful call leaves the fixture unusable for the next caller. */
    isDestructive?: boolean;
  }
>;

/** A pending or expired student asks for their own record. Everyone else asks for the record of `student`. */
export function getStudentParams(fixture: AccessFixture, caller: CallerName) {
  return caller === 'pendingStudent' || caller === 'expiredStudent'
    ? fixture[caller].params
    : fixture.student.params;
}
