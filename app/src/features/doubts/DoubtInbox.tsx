import type { WorkspaceParams } from '@tuition/core/common';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { DataList, Text } from '../../ui';
import { DoubtRow } from './DoubtRow';

/** The doubts of one batch, or without `batchId` of every batch that the member reaches. */
export default function DoubtInbox({ params }: { params: WorkspaceParams & { batchId?: string } }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = usePagedQuery('doubts.listInbox', params);
  const unansweredCount = query.data?.unansweredCount ?? 0;
  return (
    <DataList
      query={query}
      header={
        unansweredCount > 0 && (
          <Text variant="strong">{t('doubts.unansweredCount', { count: unansweredCount })}</Text>
        )
      }
      empty={{ icon: MessagesSquare, title: t('doubts.emptyTitle'), message: t('doubts.emptyStaffMessage') }}
      renderRow={(doubt) => (
        <DoubtRow
          doubt={doubt}
          batchTitle={params.batchId ? undefined : doubt.batchTitle}
          onPress={() =>
            navigation.navigate('Doubt', { ...params, batchId: doubt.batchId, doubtId: doubt.id })
          }
        />
      )}
    />
  );
}
