import type { ContentSummary } from '@tuition/core/classwork';
import type { BatchParams } from '@tuition/core/common';
import Plus from 'lucide-react-native/icons/plus';
import { useApiQuery, usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Badge, Button, DataList, TabPanel } from '../../ui';
import { ContentRow } from './ContentRow';
import { useContentFilters } from './useContentFilters';

export default function BatchContentSection({ params }: { params: BatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { input, empty, renderFilters } = useContentFilters(params, 'staff');
  const query = usePagedQuery('content.list', { ...params, ...input }, { keepsPreviousData: true });
  const pendingCounts = useApiQuery('submissions.countPending', params).data?.countsByContentId;

  function renderStatus({ id, state }: ContentSummary) {
    if (state !== 'published')
      return <Badge tone={state === 'draft' ? 'muted' : 'info'} label={t(`content.states.${state}`)} />;
    const count = pendingCounts?.[id];
    return count ? <Badge tone="warning" label={t('content.pendingCount', { count })} /> : undefined;
  }

  return (
    <TabPanel
      mainAction={{
        label: t('content.create'),
        icon: Plus,
        onPress: () => navigation.navigate('NewContent', params),
      }}
    >
      <DataList
        query={query}
        empty={empty}
        header={renderFilters(
          <Button
            variant="secondary"
            label={t('marks.gradebook')}
            onPress={() => navigation.navigate('Gradebook', params)}
          />,
        )}
        renderRow={(content) => (
          <ContentRow
            content={content}
            trailing={renderStatus(content)}
            onPress={() =>
              navigation.navigate(content.answerMode === 'questions' ? 'Exam' : 'Content', {
                ...params,
                contentId: content.id,
              })
            }
          />
        )}
      />
    </TabPanel>
  );
}
