import type { StudentBatchParams } from '@tuition/core/common';
import { useApiQuery, usePagedQuery } from '../../../api';
import { useNow } from '../../../react/useNow';
import { DataList } from '../../../ui';
import { useContentFilters } from '../useContentFilters';
import { StudentContentRow } from './StudentContentRow';

export default function StudentContentSection({ params }: { params: StudentBatchParams }) {
  const now = useNow();
  const { input, empty, renderFilters } = useContentFilters(params, 'student');
  const query = usePagedQuery('content.listForStudent', { ...params, ...input }, { keepsPreviousData: true });
  const isLocked = useApiQuery('batches.getForStudent', params).data?.status === 'expired';
  return (
    <DataList
      query={query}
      empty={empty}
      header={renderFilters()}
      renderRow={(content) => (
        <StudentContentRow student={params} content={content} now={now} isLocked={isLocked} />
      )}
    />
  );
}
