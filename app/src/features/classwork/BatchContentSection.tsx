import type { BatchParams } from '@tuition/core/common';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { DataList, TabPanel } from '../../ui';
import { ContentRow } from './ContentRow';

export default function BatchContentSection({ params }: { params: BatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = usePagedQuery('content.list', params);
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
        empty={{ icon: BookOpen, title: t('content.emptyTitle'), message: t('content.emptyMessage') }}
        renderRow={(content) => (
          <ContentRow
            content={content}
            onPress={() => navigation.navigate('Content', { ...params, contentId: content.id })}
          />
        )}
      />
    </TabPanel>
  );
}
