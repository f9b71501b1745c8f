import type { Classroom, EnrolledStudent } from './classroom';
import { createNotebookPhoto, uploadFile } from './sampleFiles';

type Api = Classroom['owner']['api'];
type ContentFields = Partial<Parameters<Api['content']['create']>[0]>;
type ContentParams = Classroom['params'] & { contentId: string };

/** Publishes a 20-mark assignment, or whatever `fields` makes of it, and returns its parameters. */
export async function createAssignment(
  { owner, params }: Classroom,
  fields: ContentFields = {},
): Promise<ContentParams> {
  const { id } = await owner.api.content.create({
    ...params,
    type: 'assignment',
    title: 'Quadratics',
    maxMarks: 20,
    ...fields,
  });
  return { ...params, contentId: id };
}

/** Submits one notebook photo, and returns the submission's parameters for staff. */
export async function submitPages(student: EnrolledStudent, params: ContentParams) {
  const fileIds = [await uploadFile(student, params.workspaceId, await createNotebookPhoto())];
  const { id } = await student.api.submissions.submit({ ...params, studentId: student.studentId, fileIds });
  return { ...params, submissionId: id };
}

export async function recordPaperTest(
  classroom: Classroom,
  fields: ContentFields,
  entries: { studentId: string; marks: number }[],
): Promise<ContentParams> {
  const params = await createAssignment(classroom, { type: 'test', answerMode: 'paper', ...fields });
  await classroom.owner.api.marks.record({ ...params, entries });
  return params;
}
