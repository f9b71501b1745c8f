import { formatAttendancePercentage, sumAttendance, type AttendanceTotals } from '@tuition/core/attendance';
import { formatNumericDate, sumMarks } from '@tuition/core/common';
import { getPercent } from '@tuition/core/marks';
import { renderPdf, type PdfBlock } from '../../documents/pdf';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { readLetterhead } from '../files';
import { formatClassStart } from '../timetable';
import { getMonthlyReport, type MonthlyReport } from './getMonthlyReport';
import { getStudent } from './links';

function buildAttendanceCells(totals: AttendanceTotals): string[] {
  return [String(totals.presentCount), String(totals.absentCount), formatAttendancePercentage(totals)];
}

function buildScoreCells(score: { marks: number; maxMarks: number }): string[] {
  return [`${score.marks} / ${score.maxMarks}`, `${getPercent(score)}%`];
}

function buildAttendanceBlocks(scope: WorkspaceScope, { batches, absences }: MonthlyReport): PdfBlock[] {
  const { translate } = scope;
  if (batches.length === 0) return [{ type: 'paragraph', text: translate('attendance.emptyStudentMessage') }];
  const totalsTable: PdfBlock = {
    type: 'table',
    columns: [
      { title: translate('batches.batch'), flex: 4 },
      { title: translate('attendance.present'), alignsRight: true },
      { title: translate('attendance.absent'), alignsRight: true },
      { title: translate('parents.report.percent'), alignsRight: true },
    ],
    rows: batches.map((batch) => [batch.batchTitle, ...buildAttendanceCells(batch)]),
    totalRow: [translate('parents.report.total'), ...buildAttendanceCells(sumAttendance(batches))],
  };
  const absencesTable: PdfBlock = {
    type: 'table',
    columns: [
      { title: translate('parents.report.absences') },
      { title: translate('timetable.date'), alignsRight: true },
    ],
    rows: absences.map((absence) => [absence.batchTitle, formatClassStart(scope, absence)]),
  };
  return absences.length > 0 ? [totalsTable, absencesTable] : [totalsTable];
}

async function buildMarksBlocks(scope: WorkspaceScope, report: MonthlyReport): Promise<PdfBlock[]> {
  const { translate } = scope;
  if (report.marks.length === 0) return [{ type: 'paragraph', text: translate('parents.report.noMarks') }];
  const scores = await addBatchTitles(scope, report.marks.toReversed());
  const totalScore = {
    marks: sumMarks(scores.map((score) => score.marks)),
    maxMarks: sumMarks(scores.map((score) => score.maxMarks)),
  };
  const marksTable: PdfBlock = {
    type: 'table',
    columns: [
      { title: translate('parents.report.work'), flex: 2.3 },
      { title: translate('batches.batch'), flex: 1.7 },
      { title: translate('timetable.date') },
      { title: translate('parents.report.marks'), flex: 1.1, alignsRight: true },
      { title: translate('parents.report.percent'), flex: 0.9, alignsRight: true },
    ],
    rows: scores.map((score) => [
      score.title,
      score.batchTitle,
      formatNumericDate(score.date),
      ...buildScoreCells(score),
    ]),
    totalRow: [translate('parents.report.total'), '', '', ...buildScoreCells(totalScore)],
  };
  const remarks = scores
    .filter(({ feedback }) => feedback !== '')
    .map(({ title, feedback }): PdfBlock => ({ type: 'paragraph', text: `${title}: ${feedback}` }));
  if (remarks.length === 0) return [marksTable];
  return [marksTable, { type: 'heading', text: translate('parents.report.remarks') }, ...remarks];
}

export async function buildReportCardBlocks(
  scope: WorkspaceScope,
  studentId: string,
  month: string,
): Promise<PdfBlock[]> {
  const { translate } = scope;
  const [student, report] = await Promise.all([
    getStudent(scope, studentId),
    getMonthlyReport(scope, studentId, month),
  ]);
  const fields: [string, string][] = [
    [translate('attendance.student'), student.name],
    [translate('parents.report.rollNumber'), student.rollNumber ?? ''],
    [translate('parents.report.guardian'), student.guardianName ?? ''],
  ];
  const issueText = translate('parents.report.issuedOn', { date: formatNumericDate(scope.today) });
  return [
    { type: 'fields', fields: fields.filter(([, value]) => value !== '') },
    { type: 'heading', text: translate('attendance.title') },
    ...buildAttendanceBlocks(scope, report),
    { type: 'heading', text: translate('parents.report.marks') },
    ...(await buildMarksBlocks(scope, report)),
    { type: 'paragraph', text: issueText, color: 'muted' },
  ];
}

export async function buildReportCard(scope: WorkspaceScope, studentId: string, month: string) {
  const [blocks, letterhead] = await Promise.all([
    buildReportCardBlocks(scope, studentId, month),
    readLetterhead(scope),
  ]);
  const body = await renderPdf({
    title: scope.translate('parents.report.cardTitle', { month }),
    letterhead,
    blocks,
  });
  return { name: scope.translate('parents.report.fileName', { month }), mime: 'application/pdf', body };
}
