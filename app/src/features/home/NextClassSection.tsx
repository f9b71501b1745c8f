import type { StudentProfile } from '@tuition/core/home';
import { minBy } from 'es-toolkit';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { BatchAvatar, ListRow, RowGroup, Section } from '../../ui';

export function NextClassSection({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const classes = profiles.flatMap(({ workspaceId, studentId, nextClass }) =>
    nextClass ? [{ workspaceId, studentId, ...nextClass }] : [],
  );
  const nextClass = minBy(classes, ({ startsAt }) => Date.parse(startsAt));
  if (!nextClass) return null;
  const { workspaceId, studentId, batchId } = nextClass;
  return (
    <Section title={t('home.nextClass')}>
      <RowGroup>
        <ListRow
          leading={<BatchAvatar {...nextClass} />}
          title={formatDateTime(nextClass.startsAt)}
          subtitle={nextClass.batchTitle}
          onPress={() => navigation.navigate('StudentBatch', { workspaceId, studentId, batchId })}
        />
      </RowGroup>
    </Section>
  );
}
