import type { ImportSummary } from '@tuition/core/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Button, EmptyState, Notice, ScrollBody } from '../../ui';
import { SummaryGrid } from './SummaryGrid';

export function ResultStep({ summary }: { summary: ImportSummary }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const openTab = (screen: string) => navigation.popTo('StaffTabs', { workspaceId, screen });
  return (
    <ScrollBody gap="lg">
      <EmptyState
        icon={CircleCheck}
        title={t('imports.done', { count: summary.newStudentCount + summary.updatedStudentCount })}
        message={t('imports.doneMessage')}
      />
      <SummaryGrid summary={summary} />
      <Button label={t('imports.openStudents')} onPress={() => openTab('Students')} />
      {summary.newBatchCount > 0 && (
        <Notice
          text={t('imports.timingsNotice')}
          action={{ label: t('imports.openBatches'), onPress: () => openTab('Batches') }}
        />
      )}
    </ScrollBody>
  );
}
