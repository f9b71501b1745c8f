import { formatPhone, formatRupees } from '@tuition/core/common';
import type { ImportPreview } from '@tuition/core/imports';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, joinDetails, ListRow, RowGroup, Section, Text } from '../../ui';

/** The batches that the import fills, and its first rows. */
export function ChangesSections({ preview: { batches, sampleRows } }: { preview: ImportPreview }) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const formatFee = (feeInr: number) => t('batches.feePerMonth', { amount: formatRupees(feeInr) });
  return (
    <>
      {batches.length > 0 && (
        <Section title={t('batches.title')}>
          <Text variant="caption">{t('imports.duesNotice')}</Text>
          <RowGroup>
            {batches.map(({ title, isNew, feeMonthlyInr, studentCount }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={joinDetails(
                  t('imports.studentCount', { count: studentCount }),
                  formatFee(feeMonthlyInr),
                )}
                trailing={isNew && <Badge tone="info" label={t('imports.newBatch')} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {sampleRows.length > 0 && (
        <Section title={t('imports.firstRows')}>
          <RowGroup>
            {sampleRows.map((row) => (
              <ListRow
                key={row.rowNumber}
                title={row.name}
                subtitle={joinDetails(
                  row.rollNumber && t('students.rollNumber', { rollNumber: row.rollNumber }),
                  row.phone && formatPhone(row.phone),
                  row.guardianName,
                  row.guardianPhone && formatPhone(row.guardianPhone),
                  row.email,
                )}
              >
                <Text variant="caption" color="text">
                  {joinDetails(
                    row.batchTitle ?? t('students.noBatch'),
                    row.joinedOn && t('students.joinedOn', { date: formatDate(row.joinedOn) }),
                    row.feeInr !== null && formatFee(row.feeInr),
                    row.balanceInr > 0 && t('imports.owes', { amount: formatRupees(row.balanceInr) }),
                  )}
                </Text>
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
