import { range, retry } from 'es-toolkit';
import { createClassroom, getStoredCollection } from '../../dev/support/classroom';
import { createAssignment } from '../../dev/support/classwork';
import { buildAnswers, createExam, RIGHT_ANSWERS } from '../../dev/support/exams';
import { createWorksheetPdf } from '../../dev/support/sampleFiles';
import { getServerDate } from '../../dev/support/timetable';
import { signInUser, type RunningServer } from '../../dev/support/users';
import { enrolmentCollection } from '../../server/src/access';
import { hashBytes, Journal } from './Journal';
import { RetryingClient } from './RetryingClient';

/** Against a fee of 1,500: two part payments, one that completes it, and two that become credit. */
const PAYMENT_AMOUNTS_INR = [400, 400, 900, 250, 250];
const SUBMISSION_VERSION_COUNT = 2;
const WRONG_ANSWERS = ['A', 'BD', '7'];
const FULL_MARKS = 12;
const DATABASE_RETRY_OPTIONS = { retries: 50, delay: 200 };

export type Course = Awaited<ReturnType<typeof createCourse>>;
type Student = Course & { token: string; studentId: string };

/** Creates an institute with one batch, one assignment and one open test. */
export async function createCourse(server: RunningServer) {
  const classroom = await createClassroom(server, { plan: 'enterprise', capacity: 5_000 });
  return {
    ...classroom,
    assignment: await createAssignment(classroom),
    exam: await createExam(classroom, { durationMinutes: 600 }),
    pdf: await createWorksheetPdf(),
  };
}

/** Plays students through the API, and records every acknowledged write in `journal`. */
export class Workload {
  readonly journal = new Journal();
  readonly client: RetryingClient;

  constructor(serverUrls: string[]) {
    this.client = new RetryingClient(serverUrls);
  }

  async playStudent(course: Course): Promise<void> {
    const student = await this.joinBatch(course);
    await this.approveStudent(student);
    for (const amountInr of PAYMENT_AMOUNTS_INR) await this.recordPayment(student, amountInr);
    const fileIds: string[] = [];
    let submissionId = '';
    for (const version of range(1, SUBMISSION_VERSION_COUNT + 1)) {
      fileIds.push(await this.uploadPage(student, version));
      submissionId = await this.submitWork(student, fileIds);
    }
    await this.evaluateWork(student, submissionId);
    await this.sitExam(student);
  }

  private async joinBatch(course: Course): Promise<Student> {
    const user = await retry(() => signInUser(course.server, 'Aarav Mehta'), DATABASE_RETRY_OPTIONS);
    const { studentId } = await this.client.callApi(user, (api, options) =>
      api.joining.join({ code: course.joinCode, studentName: `Student ${user.userId}` }, options),
    );
    this.journal.recordWrite('join', user.userId, studentId);
    return { ...course, token: user.token, studentId };
  }

  private async approveStudent({ server, owner, workspaceId, studentId }: Student): Promise<void> {
    const { _id: enrolmentId } = await retry(
      () => getStoredCollection(server, enrolmentCollection).findOneOrThrow({ workspaceId, studentId }),
      DATABASE_RETRY_OPTIONS,
    );
    await this.client.callApi(owner, (api, options) =>
      api.enrolments.approve({ workspaceId, enrolmentId }, options),
    );
    this.journal.recordWrite('approval', studentId);
    this.journal.recordEffect('approvalNotification', studentId);
  }

  private async recordPayment(
    { server, owner, workspaceId, studentId }: Student,
    amountInr: number,
  ): Promise<void> {
    const input = { workspaceId, studentId, amountInr, mode: 'cash', paidOn: getServerDate(server) } as const;
    const payment = await this.client.callApi(owner, (api, options) =>
      api.fees.recordPayment(input, options),
    );
    this.journal.recordWrite('payment', studentId, amountInr, payment.id, payment.receiptNumber);
  }

  private async uploadPage(student: Student, pageNumber: number): Promise<string> {
    const { workspaceId, studentId, pdf } = student;
    const bytes = Buffer.concat([pdf.buffer, Buffer.from(`% ${studentId} ${pageNumber}\n`)]);
    const { fileId, uploadPath } = await this.client.callApi(student, (api, options) =>
      api.files.createUpload(
        { workspaceId, name: pdf.name, mime: pdf.mimeType, sizeBytes: bytes.length },
        options,
      ),
    );
    if (!uploadPath) throw new Error(`The reservation of file ${fileId} has no uploadPath`);
    this.journal.recordWrite('uploadReservation', fileId);
    await this.client.uploadBytes(uploadPath, bytes);
    this.journal.recordWrite('upload', fileId, hashBytes(bytes));
    return fileId;
  }

  private async submitWork(student: Student, fileIds: string[]): Promise<string> {
    const { id } = await this.client.callApi(student, (api, options) =>
      api.submissions.submit({ ...student.assignment, studentId: student.studentId, fileIds }, options),
    );
    this.journal.recordWrite('submission', id);
    this.journal.recordEffect('attachment', id, fileIds.at(-1));
    return id;
  }

  private async evaluateWork({ owner, params, assignment }: Student, submissionId: string): Promise<void> {
    const input = { ...assignment, submissionId, marks: 7, version: SUBMISSION_VERSION_COUNT };
    await this.client.callApi(owner, (api, options) => api.submissions.evaluate(input, options));
    this.journal.recordWrite('evaluation', submissionId, input.marks);
    // Reading analytics refreshes its rollup, while other clients are expiring it.
    await this.client.callApi(owner, (api, options) => api.analytics.getProgress(params, options));
  }

  private async sitExam(student: Student): Promise<void> {
    const { studentId } = student;
    const params = { ...student.exam, studentId };
    await this.client.callApi(student, (api, options) => api.exams.start(params, options));
    this.journal.recordWrite('testStart', studentId);

    for (const [index, value] of RIGHT_ANSWERS.entries()) {
      const answers = { [index]: { revision: 2, value, isMarkedForReview: false } };
      await this.client.callApi(student, (api, options) =>
        api.exams.saveAnswers({ ...params, answers }, options),
      );
      this.journal.recordWrite('testAnswer', studentId, index, value);
    }

    // These older revisions cannot restore a lost answer, and must not replace a stored one.
    const answers = buildAnswers(WRONG_ANSWERS, 1);
    await this.client.callApi(student, (api, options) => api.exams.submit({ ...params, answers }, options));
    this.journal.recordWrite('testSubmission', studentId, FULL_MARKS);
  }
}
