import { createSheetResponse } from '../../documents/spreadsheet';
import { callerApi, staffApi } from '../../http';
import { buildGradebookSheet, getGradebook } from './gradebook';
import { recordPaperMarks } from './recordPaperMarks';
import { getStudentMarksPage } from './studentMarks';

export const marksRoutes = {
  record: staffApi.marks.record.handler(async ({ context, input }) => ({
    changedCount: await recordPaperMarks(context, input),
  })),

  getGradebook: staffApi.marks.getGradebook.handler(({ context, input }) => getGradebook(context, input)),

  exportGradebook: staffApi.marks.exportGradebook.handler(async ({ context, input }) =>
    createSheetResponse(await buildGradebookSheet(context, input.batchId), input.format),
  ),

  listForStudent: callerApi.marks.listForStudent.handler(({ context, input }) =>
    getStudentMarksPage(context, input),
  ),
};
