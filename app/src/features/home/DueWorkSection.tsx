import { sortByUrgency } from '@tuition/core/classwork';
import type { StudentProfile } from '@tuition/core/home';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useNow } from '../../react/useNow';
import { Button, RowGroup, Section } from '../../ui';
import { StudentContentRow } from '../classwork';

/** Keeps the batches, which come next, within reach on a small phone. */
const COLLAPSED_ROW_COUNT = 4;

export function DueWorkSection({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = sortByUrgency(
    profiles.flatMap((profile) => profile.dueWork.map((content) => ({ ...content, profile }))),
    now,
  );
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title={t('home.dueWork')}
      action={{ label: t('marks.myMarks'), onPress: () => navigation.navigate('MyMarks') }}
    >
      <RowGroup emptyText={t('home.noDueWork')}>
        {shownItems.map(({ profile, ...content }) => (
          <StudentContentRow
            key={profile.studentId + content.id}
            student={profile}
            content={content}
            now={now}
            subject={profile.batches.find(({ id }) => id === content.batchId)?.subject}
          />
        ))}
        {shownItems.length < items.length && (
          <Button variant="text" label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
    </Section>
  );
}
