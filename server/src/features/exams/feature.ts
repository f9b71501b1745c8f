import { serializeAnswerKey } from '@tuition/core/questions';
import { getCollection } from '../../access';
import type { Cell } from '../../documents/spreadsheet';
import type { ServerFeature } from '../../feature';
import type { WorkspaceScope } from '../../scope';
import { addStudentNames } from '../students';
import { detachExamFiles } from './examFiles';
import { markFinishedAttemptsJob, releaseClosedExamsJob } from './jobs';
import { attemptCollection, examCollection, examQuestionCollection } from './store';

const COLUMN_KEYS = [
  'content.titleField',
  'submissions.student',
  'exams.marks',
  'submissions.answer',
] as const;

/** Yields each exam's key, followed by its students' answers. */
async function* generateRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  for await (const { _id, title, questions } of getCollection(scope, examCollection).iterate(
    {},
    { fields: ['title', 'questions'] },
  )) {
    const keys = questions.map(({ number, key }) => `${number}. ${serializeAnswerKey(key)}`);
    yield [title, scope.translate('exams.answerKey'), null, keys.join('; ')];
    const attempts = await getCollection(scope, attemptCollection).find(
      { contentId: _id },
      { fields: ['studentId', 'marks', 'answers'] },
    );
    for (const { studentName, marks, answers } of await addStudentNames(scope, attempts)) {
      const values = questions.map(({ number, index }) => `${number}. ${answers[index]?.value ?? ''}`);
      yield [title, studentName, marks, values.join('; ')];
    }
  }
}

export const examsFeature: ServerFeature = {
  collections: [examCollection, examQuestionCollection, attemptCollection],
  jobs: [markFinishedAttemptsJob, releaseClosedExamsJob],

  listeners: {
    async questionContentRemoved(scope, { contentId }) {
      await getCollection(scope, examCollection).deleteOne({ _id: contentId });
      await getCollection(scope, examQuestionCollection).deleteMany({ contentId });
      await getCollection(scope, attemptCollection).deleteMany({ contentId });
      await detachExamFiles(scope, contentId);
    },
  },

  listExportSheets: (scope) => [
    {
      name: scope.translate('exams.answerSheets'),
      columns: COLUMN_KEYS.map((key) => scope.translate(key)),
      rows: generateRows(scope),
    },
  ],

  /** Omits marks, which may be unreleased. Released marks are exported with the submissions. */
  async exportPerson(scope, { studentIds }) {
    const fields = ['studentId', 'contentId', 'startedAt', 'endsAt', 'answers', 'lateAnswers'] as const;
    return {
      testAttempts: await getCollection(scope, attemptCollection).find(
        { studentId: { $in: studentIds } },
        { fields },
      ),
    };
  },
};
