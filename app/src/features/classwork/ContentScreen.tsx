import type { Content, RosterFilter } from '@tuition/core/classwork';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useApiClient, useApiQuery, useApiWrite, usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Notice, QueryView, Screen, ScrollBody, Tabs, useFeedback } from '../../ui';
import { ContentDetails } from './ContentDetails';
import { toFormValues } from './editor/formValues';
import { SubmissionRoster } from './SubmissionRoster';
import { useRemoveContentAction } from './useRemoveContentAction';

export default function ContentScreen({ params: { section, ...params } }: ScreenProps<'Content'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const { showToast } = useFeedback();
  const [filter, setFilter] = useState<RosterFilter>('all');
  const query = useApiQuery('content.get', params);
  const rosterQuery = usePagedQuery('submissions.list', { ...params, filter }, { keepsPreviousData: true });
  const client = useApiClient();
  const updateContent = useApiWrite('content.update');
  const content = query.data;
  const hasRoster = content?.state === 'published' && content.answerMode !== 'none';
  const showsRoster = hasRoster && section !== 'details';
  const title = content?.title ?? t('content.title');
  const removeAction = useRemoveContentAction(params, title);

  // A link to an item may not know how it is answered.
  const hasQuestions = content?.answerMode === 'questions';
  const { workspaceId, batchId, contentId } = params;
  useEffect(() => {
    if (hasQuestions) navigation.replace('Exam', { workspaceId, batchId, contentId });
  }, [hasQuestions, navigation, workspaceId, batchId, contentId]);

  async function publishNow() {
    // The update sends every field, so a cached draft would undo later edits.
    const draft = await client.callRoute('content.get', params);
    const attachmentIds = draft.attachments.map((file) => file.id);
    await updateContent({ ...params, ...toFormValues(draft), state: 'published', attachmentIds });
    showToast(t('content.savedMessages.published'));
  }

  function renderDetails(shown: Content) {
    return (
      <ScrollBody gap="lg">
        {shown.state === 'draft' && <Notice tone="warning" text={t('content.hiddenFromStudents')} />}
        {shown.state === 'scheduled' && (
          <Notice text={t('content.publishesAt', { time: formatDateTime(shown.publishedAt) })} />
        )}
        <ContentDetails workspaceId={params.workspaceId} content={shown} />
      </ScrollBody>
    );
  }

  return (
    <Screen
      width={showsRoster ? 'regular' : 'narrow'}
      title={title}
      subtitle={content && t(`content.types.${content.type}`)}
      actions={
        content && [
          {
            label: t('content.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditContent', params),
          },
        ]
      }
      menu={content && [removeAction]}
      mainAction={
        content &&
        content.state !== 'published' && {
          label: t('content.publishNow'),
          onPress: publishNow,
        }
      }
      tabs={
        hasRoster && (
          <Tabs
            label={t('content.sections')}
            options={[
              {
                value: 'submissions',
                label: t(content.answerMode === 'paper' ? 'marks.title' : 'submissions.title'),
              },
              { value: 'details', label: t('content.details') },
            ]}
            value={showsRoster ? 'submissions' : 'details'}
            onChange={(name) => navigation.setParams({ section: name })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(shown) =>
          showsRoster ? (
            <SubmissionRoster
              params={params}
              content={shown}
              query={rosterQuery}
              filter={filter}
              onFilterChange={setFilter}
            />
          ) : (
            renderDetails(shown)
          )
        }
      </QueryView>
    </Screen>
  );
}
