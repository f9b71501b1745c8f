import { CONCERN_THRESHOLDS, type Progress } from '@tuition/core/analytics';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Badge, ListRow, Row, RowGroup, Section, spacing, Text } from '../../ui';

export function StrugglingStudentsSection({ progress }: { progress: Progress }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const unlistedCount = progress.strugglingCount - progress.strugglingStudents.length;
  return (
    <Section title={t('analytics.fallingBehind')}>
      <RowGroup emptyText={t('analytics.nobodyBehind')}>
        {progress.strugglingStudents.map(
          ({ studentId, studentName, batchTitles, attendancePercent, missedCount, averagePercent }) => (
            <ListRow
              key={studentId}
              title={studentName}
              subtitle={batchTitles.join(', ')}
              onPress={() => navigation.navigate('Student', { workspaceId, studentId })}
            >
              <Row wraps gap="xs" style={{ marginTop: spacing.xs }}>
                {attendancePercent !== null && (
                  <Badge
                    tone="warning"
                    label={t('analytics.lowAttendance', { percent: attendancePercent })}
                  />
                )}
                {missedCount !== null && (
                  <Badge tone="warning" label={t('analytics.missedWork', { count: missedCount })} />
                )}
                {averagePercent !== null && (
                  <Badge tone="danger" label={t('analytics.lowMarks', { percent: averagePercent })} />
                )}
              </Row>
            </ListRow>
          ),
        )}
      </RowGroup>
      {unlistedCount > 0 && <Text>{t('analytics.moreStudents', { count: unlistedCount })}</Text>}
      <Text variant="caption">
        {t(
          hasPermission('classwork.manage') ? 'analytics.rule' : 'analytics.attendanceRule',
          CONCERN_THRESHOLDS,
        )}
      </Text>
    </Section>
  );
}
