import type { AccessCases } from '@tuition/dev/testing';
import { QUESTION_FIELDS, QUESTIONS_TEXT } from '../../../../dev/support/exams';

const allowed = ['owner', 'assignedTeacher', 'unassignedTeacher'];

function buildWorkspaceCase(fields = {}) {
  return { allowed, buildInput: ({ workspaceId }) => ({ workspaceId, ...fields }) };
}

async function buildQuestionInput({ owner, workspaceId }) {
  const { id: questionId } = await owner.api.questions.create({ workspaceId, ...QUESTION_FIELDS });
  return { workspaceId, questionId, ...QUESTION_FIELDS };
}

export const accessCases: AccessCases = {
  'questions.list': buildWorkspaceCase(),
  'questions.listTags': buildWorkspaceCase(),
  'questions.get': { allowed, buildInput: buildQuestionInput },
  'questions.create': buildWorkspaceCase(QUESTION_FIELDS),
  'questions.update': { allowed, buildInput: buildQuestionInput },
  'questions.remove': { allowed, buildInput: buildQuestionInput },
  'questions.decodeFile': buildWorkspaceCase({ base64: Buffer.from(QUESTIONS_TEXT).toString('base64') }),
  'questions.previewImport': buildWorkspaceCase({ text: QUESTIONS_TEXT }),
  'questions.import': buildWorkspaceCase({ text: QUESTIONS_TEXT }),
};
