import { addActiveStudent, createClassroom, uploadFile } from '@tuition/dev/testing';
import { buildStudentBatchPath } from './actions';

/** Publishes an assignment with `attachments` through the API. */
export async function addAssignment({ classroom, student }, title, attachments = []) {
  const { owner, workspaceId, params } = classroom;
  const attachmentIds = await Promise.all(attachments.map((file) => uploadFile(owner, workspaceId, file)));
  const { id: contentId } = await owner.api.content.create({
    ...params,
    type: 'assignment',
    title,
    maxMarks: 20,
    attachmentIds,
  });
  return {
    contentId,
    path: `${buildStudentBatchPath(student)}/content/${contentId}`,
    getSubmission: async () =>
      (await student.api.content.getForStudent({ ...student.params, contentId })).submission,
  };
}

/** Creates a classroom with one student and the assignment "Quadratics". */
export async function createAssignment(server, attachments = []) {
  const classroom = await createClassroom(server);
  const people = { classroom, student: await addActiveStudent(classroom) };
  return { ...people, ...(await addAssignment(people, 'Quadratics', attachments)) };
}
