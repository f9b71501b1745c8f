import { formatInteger, formatRupees } from '@tuition/core/common';
import type { ImportSummary } from '@tuition/core/imports';
import { useTranslate } from '../../i18n';
import { StatGrid } from '../../ui';

export function SummaryGrid({ summary }: { summary: ImportSummary }) {
  const t = useTranslate();
  const buildOptionalStat = (label: string, count: number) =>
    count > 0 && { label, value: formatInteger(count) };
  return (
    <StatGrid
      stats={[
        { label: t('imports.newStudents'), value: formatInteger(summary.newStudentCount) },
        buildOptionalStat(t('imports.newBatches'), summary.newBatchCount),
        summary.balanceInr > 0 && {
          label: t('imports.openingBalances'),
          value: formatRupees(summary.balanceInr),
        },
        buildOptionalStat(t('imports.updatedStudents'), summary.updatedStudentCount),
        buildOptionalStat(t('imports.unchangedStudents'), summary.unchangedStudentCount),
        buildOptionalStat(t('imports.inactiveRows'), summary.inactiveRowCount),
        summary.problemRowCount > 0 && {
          label: t('imports.rowsLeftOut'),
          value: formatInteger(summary.problemRowCount),
          color: 'danger',
        },
      ]}
    />
  );
}
