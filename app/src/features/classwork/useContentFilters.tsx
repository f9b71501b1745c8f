import { contentTypeSchema } from '@tuition/core/classwork';
import type { BatchParams } from '@tuition/core/common';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { Chips, Row, SearchInput, Stack, type EmptyStateProps } from '../../ui';

const UNPUBLISHED_STATES = ['scheduled', 'draft'] as const;
const STUDENT_FILTERS = ['all', ...contentTypeSchema.options] as const;
const STAFF_FILTERS = [...STUDENT_FILTERS, ...UNPUBLISHED_STATES] as const;

/** The search box and chips above a batch's content list, and the query input and empty state that they imply. */
export function useContentFilters({ workspaceId, batchId }: BatchParams, audience: 'staff' | 'student') {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof STAFF_FILTERS)[number]>('all');
  const [chosenTopic, setChosenTopic] = useState('');
  const topics = useApiQuery('content.listTopics', { workspaceId, batchId }).data ?? [];
  const topic = topics.includes(chosenTopic) ? chosenTopic : '';
  const isStaff = audience === 'staff';
  const isFiltered = search !== '' || filter !== 'all' || topic !== '';

  const input = {
    search: search || undefined,
    topic: topic || undefined,
    type: contentTypeSchema.safeParse(filter).data,
    state: UNPUBLISHED_STATES.find((state) => state === filter),
  };
  const empty: EmptyStateProps = isFiltered
    ? { icon: SearchX, title: t('content.noMatchesTitle'), message: t('content.noMatchesMessage') }
    : {
        icon: BookOpen,
        title: t('content.emptyTitle'),
        message: t(isStaff ? 'content.emptyMessage' : 'content.emptyStudentMessage'),
      };

  function renderFilters(searchAccessory?: ReactNode) {
    return (
      <Stack gap="xs">
        <Row>
          <Stack fills>
            <SearchInput label={t('content.search')} onSearch={setSearch} />
          </Stack>
          {searchAccessory}
        </Row>
        <Chips
          scrolls
          label={t('content.filter')}
          options={(isStaff ? STAFF_FILTERS : STUDENT_FILTERS).map((value) => ({
            value,
            label: t(`content.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
        {topics.length > 0 && (
          <Chips
            scrolls
            label={t('content.topic')}
            options={['', ...topics].map((value) => ({ value, label: value || t('content.allTopics') }))}
            value={topic}
            onChange={setChosenTopic}
          />
        )}
      </Stack>
    );
  }
  return { input, empty, renderFilters };
}
