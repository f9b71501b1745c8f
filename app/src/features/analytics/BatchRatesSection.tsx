import type { Progress } from '@tuition/core/analytics';
import { useTranslate } from '../../i18n';
import { ProgressBar, RowGroup, Section, Stack, Text } from '../../ui';

export function BatchRatesSection({ batches }: Pick<Progress, 'batches'>) {
  const t = useTranslate();
  const ratedBatches = batches.filter(
    (batch) => batch.submissionPercent !== null || batch.attendancePercent !== null,
  );
  return (
    <Section title={t('analytics.byBatch')}>
      <RowGroup emptyText={t('analytics.noRates')}>
        {ratedBatches.map(({ id, title, submissionPercent, attendancePercent }) => (
          <Stack key={id} gap="sm" padding="lg">
            <Text variant="strong">{title}</Text>
            {submissionPercent !== null && (
              <ProgressBar label={t('analytics.submitted')} fraction={submissionPercent / 100} />
            )}
            {attendancePercent !== null && (
              <ProgressBar tone="info" label={t('analytics.attendance')} fraction={attendancePercent / 100} />
            )}
          </Stack>
        ))}
      </RowGroup>
    </Section>
  );
}
