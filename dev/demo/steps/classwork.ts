import { addDays } from 'date-fns/addDays';
import { createNotebookPhoto, createWorksheetPdf, uploadFile } from '../../support/sampleFiles';
import type { DemoStep } from '../demoInstitute';

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 1,
    async run({ owner, workspaceId, maths }, now) {
      const { id: contentId } = await owner.api.content.create({
        ...maths.params,
        type: 'assignment',
        title: 'Quadratic equations, exercise 4.2',
        body: 'Solve by factorisation. Show every step.',
        attachmentIds: [await uploadFile(owner, workspaceId, await createWorksheetPdf())],
        dueAt: addDays(now, 3).toISOString(),
        maxMarks: 20,
      });
      for (const student of maths.students.slice(1, 5)) {
        const fileIds = [await uploadFile(student, workspaceId, await createNotebookPhoto())];
        await student.api.submissions.submit({ ...student.params, contentId, fileIds });
      }
    },
  },
];
