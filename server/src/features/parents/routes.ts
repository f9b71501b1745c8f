import { getCollection } from '../../access';
import { findPage, mapPage } from '../../db';
import { createDownloadResponse, staffApi } from '../../http';
import { buildSearchFilter, studentCollection, type StudentDocument } from '../students';
import { buildReportCard } from './buildReportCard';
import { getMonthlyReport } from './getMonthlyReport';
import { createLink, findLinkUrl, getStudent, revokeLink } from './links';
import { consentCollection } from './store';

const GUARDIAN_FIELDS = ['name', 'guardianName', 'guardianPhone', 'consent'] as const;
const IS_GIVEN_BY_STATUS = { missing: null, withdrawn: false, given: true };
const MAX_HISTORY_LENGTH = 20;

function toGuardian(student: Pick<StudentDocument, '_id' | (typeof GUARDIAN_FIELDS)[number]>) {
  return { ...student, id: student._id, studentName: student.name, consent: student.consent ?? null };
}

export const parentsRoutes = {
  list: staffApi.parents.list.handler(async ({ context, input }) => {
    const filter = {
      // A withdrawal still needs an answer from staff after the student has left.
      ...(input.consent !== 'withdrawn' && { activeEnrolmentCount: { $gt: 0 } }),
      ...(input.consent && { 'consent.isGiven': IS_GIVEN_BY_STATUS[input.consent] }),
      ...(input.search !== '' && buildSearchFilter(input.search, { includesPhones: true })),
    };
    const page = await findPage(
      getCollection(context, studentCollection),
      { filter, sortField: 'sortName', direction: 1, fields: GUARDIAN_FIELDS },
      input,
    );
    return mapPage(page, toGuardian);
  }),

  get: staffApi.parents.get.handler(async ({ context, input: { studentId } }) => {
    const [student, url, consentHistory] = await Promise.all([
      getStudent(context, studentId),
      findLinkUrl(context, studentId),
      getCollection(context, consentCollection).find(
        { studentId },
        { sort: { at: -1 }, limit: MAX_HISTORY_LENGTH },
      ),
    ]);
    return { ...toGuardian(student), url, consentHistory };
  }),

  createLink: staffApi.parents.createLink.handler(async ({ context, input }) => ({
    url: await createLink(context, input.studentId),
  })),
  revokeLink: staffApi.parents.revokeLink.handler(({ context, input }) =>
    revokeLink(context, input.studentId),
  ),

  getReportSummary: staffApi.parents.getReportSummary.handler(async ({ context, input }) => {
    const [report] = await Promise.all([
      getMonthlyReport(context, input.studentId, input.month),
      getStudent(context, input.studentId),
    ]);
    return report;
  }),
  downloadReportCard: staffApi.parents.downloadReportCard.handler(async ({ context, input }) =>
    createDownloadResponse(await buildReportCard(context, input.studentId, input.month)),
  ),
};
