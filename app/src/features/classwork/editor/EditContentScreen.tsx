import type { Content } from '@tuition/core/classwork';
import { useApiQuery, useApiWrite, usePreloadQuery } from '../../../api';
import { useAssertUnchanged } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { QueryView, Screen, useFeedback } from '../../../ui';
import { ContentForm, type SavedContentFields } from './ContentForm';
import { toFormValues } from './formValues';

function selectEditableFields(content: Content) {
  return { ...toFormValues(content), attachments: content.attachments };
}

export default function EditContentScreen({ params }: ScreenProps<'EditContent'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const query = useApiQuery('content.get', params);
  const assertUnchanged = useAssertUnchanged('content.get', params, selectEditableFields);
  const updateContent = useApiWrite('content.update');
  const { workspaceId, batchId } = params;
  usePreloadQuery('content.listTopics', { workspaceId, batchId });
  usePreloadQuery('batches.list', { workspaceId, state: 'running' });

  async function saveContent(content: Content, fields: SavedContentFields) {
    await assertUnchanged(selectEditableFields(content));
    await updateContent({ ...params, ...fields });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen width="narrow" title={t('content.edit')}>
      <QueryView query={query}>
        {(content) => (
          <ContentForm
            params={{ workspaceId, batchId }}
            content={content}
            defaultValues={toFormValues(content)}
            onSubmit={(fields) => saveContent(content, fields)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
