import type { StudentBatch } from '@tuition/core/batches';
import type { StudentParams } from '@tuition/core/common';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Notice } from '../../ui';

export function ExpiredNotice({
  student: { workspaceId, studentId },
  batch,
}: {
  student: StudentParams;
  batch: StudentBatch;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  if (batch.isArchived) return <Notice text={t('batches.finishedNotice')} />;
  return (
    <Notice
      tone="warning"
      text={t('batches.expiredNotice', { batch: batch.title })}
      action={{
        label: t('batches.seeFees'),
        onPress: () => navigation.navigate('StudentFees', { workspaceId, studentId }),
      }}
    />
  );
}
