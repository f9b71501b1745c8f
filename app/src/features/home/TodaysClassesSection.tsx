import type { TutorHome } from '@tuition/core/home';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { BatchAvatar, ListRow, RowGroup, Section } from '../../ui';

export function TodaysClassesSection({ classes }: { classes: TutorHome['todaysClasses'] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatTime } = useFormat();
  const { workspaceId } = useWorkspace();
  return (
    <Section title={t('home.todaysClasses')}>
      <RowGroup emptyText={t('home.noClassesToday')}>
        {classes.map(({ batchId, batchTitle, startsAt, endsAt, subject, colorIndex }) => (
          <ListRow
            key={batchId + startsAt}
            leading={<BatchAvatar subject={subject} colorIndex={colorIndex} />}
            title={batchTitle}
            subtitle={`${formatTime(startsAt)} – ${formatTime(endsAt)}`}
            onPress={() => navigation.navigate('Batch', { workspaceId, batchId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
