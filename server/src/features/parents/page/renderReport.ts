import { buildTotalsParams, formatAttendancePercentage } from '@tuition/core/attendance';
import { addMonthsToMonth, formatNumericDate, getDateInZone, getMonthOfDate } from '@tuition/core/common';
import { html, type Html } from '../../../documents/html';
import type { Scope } from '../../../scope';
import { formatClassStart } from '../../timetable';
import type { MonthlyReport } from '../getMonthlyReport';
import type { ParentVisit } from '../links';
import { renderHeading, renderTable } from './renderTable';

// These bound the page's size. The report card lists everything.
const MAX_ABSENCE_ROWS = 10;
const MAX_MARK_ROWS = 20;

function formatPercent(percent: number | null): string | null {
  return percent === null ? null : `${percent}%`;
}

function renderOmittedCount({ translate }: Scope, count: number): Html | false {
  return count > 0 && html`<p class="caption">${translate('parents.page.moreInReportCard', { count })}</p>`;
}

function renderMonthLinks({ scope, student, pagePath }: ParentVisit, month: string): Html {
  const firstMonth = getMonthOfDate(getDateInZone(student.createdAt, scope.workspace.timeZone));
  function renderLink(targetMonth: string, label: string, arrow: string): Html {
    return targetMonth < firstMonth || targetMonth > getMonthOfDate(scope.today)
      ? html`<button class="secondary" aria-label="${label}" disabled>${arrow}</button>`
      : html`<a class="button secondary" aria-label="${label}" href="${pagePath}?month=${targetMonth}"
          >${arrow}</a
        >`;
  }
  return html`<nav class="row">
    ${renderLink(addMonthsToMonth(month, -1), scope.translate('common.previousMonth'), '←')}
    <h2>${scope.language.formatDate(month, 'month')}</h2>
    ${renderLink(addMonthsToMonth(month, 1), scope.translate('common.nextMonth'), '→')}
  </nav>`;
}

function renderAttendance(scope: Scope, { batches, absences, attendancePercent }: MonthlyReport): Html {
  const { translate } = scope;
  const batchRows = batches.map((batch) => ({
    label: batch.batchTitle,
    caption: translate('attendance.classesAttended', buildTotalsParams(batch)),
    value: formatAttendancePercentage(batch),
  }));
  const absenceRows = absences.slice(-MAX_ABSENCE_ROWS).map((absence) => ({
    label: formatClassStart(scope, absence),
    caption: absence.batchTitle,
    value: translate('attendance.absent'),
  }));
  return html`<section>
    ${renderHeading(translate('attendance.title'), formatPercent(attendancePercent))}
    ${renderTable(batchRows) ?? html`<p>${translate('attendance.emptyStudentMessage')}</p>`}
    ${absences.length > 0 && html`<h3 class="badge danger">${translate('parents.report.absences')}</h3>`}
    ${renderTable(absenceRows)} ${renderOmittedCount(scope, absences.length - absenceRows.length)}
  </section>`;
}

function renderMarks(scope: Scope, { marks, marksPercent }: MonthlyReport): Html {
  const rows = marks.slice(0, MAX_MARK_ROWS).map((score) => ({
    label: score.title,
    caption: formatNumericDate(score.date),
    value: `${score.marks} / ${score.maxMarks}`,
  }));
  return html`<section>
    ${renderHeading(scope.translate('parents.report.marks'), formatPercent(marksPercent))}
    ${renderTable(rows) ?? html`<p>${scope.translate('parents.report.noMarks')}</p>`}
    ${renderOmittedCount(scope, marks.length - rows.length)}
  </section>`;
}

export function renderReport(visit: ParentVisit, report: MonthlyReport): Html[] {
  const { scope, pagePath } = visit;
  return [
    renderMonthLinks(visit, report.month),
    renderAttendance(scope, report),
    renderMarks(scope, report),
    html`<a class="button secondary" href="${pagePath}/report-card?month=${report.month}"
      >${scope.translate('parents.report.download')}</a
    >`,
  ];
}
