import { useQuery } from '@tanstack/react-query';
import type { StudentBatchParams } from '@tuition/core/common';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect } from 'react';
import { getErrorMessage, isTransientError, useApiClient } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { EmptyState, QueryView, Screen } from '../../ui';
import { JoinForm } from './JoinForm';
import { buildPreviewQuery } from './queries';

export default function JoinPreviewScreen({ params: { code, joiner } }: ScreenProps<'JoinPreview'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useQuery(buildPreviewQuery(useApiClient(), code));
  const refusal = query.error && !isTransientError(query.error) ? getErrorMessage(query.error) : null;

  const openBatch = useCallback(
    (params: StudentBatchParams) =>
      navigation.reset({ index: 1, routes: [{ name: 'StudentTabs' }, { name: 'StudentBatch', params }] }),
    [navigation],
  );

  useEffect(() => {
    if (!query.data || joiner === 'sibling') return;
    const { workspaceId, batch, students } = query.data;
    // With a sibling who is not yet in the batch, the form is shown for that sibling.
    if (students[0] && students.every((student) => student.isEnrolled))
      openBatch({ workspaceId, studentId: students[0].id, batchId: batch.id });
  }, [query.data, joiner, openBatch]);

  return (
    <Screen width="narrow" title={t('joining.title')}>
      {refusal ? (
        <EmptyState
          icon={SearchX}
          title={t(refusal.key, refusal.params)}
          action={{ label: t('joining.tryAnotherCode'), onPress: () => navigation.popTo('Join') }}
        />
      ) : (
        <QueryView query={query}>
          {(preview) => (
            <JoinForm
              code={code}
              preview={preview}
              isForSibling={joiner === 'sibling'}
              onJoined={openBatch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
