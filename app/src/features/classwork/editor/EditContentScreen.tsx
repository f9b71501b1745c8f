import { useApiQuery, useApiWrite, usePreloadQuery } from '../../../api';
import { EditedRecordView } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Screen, useFeedback } from '../../../ui';
import { ContentForm, type SavedContentFields } from './ContentForm';
import { toFormValues } from './formValues';

export default function EditContentScreen({ params }: ScreenProps<'EditContent'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const query = useApiQuery('content.get', params);
  const updateContent = useApiWrite('content.update');
  const { workspaceId, batchId } = params;
  usePreloadQuery('content.listTopics', { workspaceId, batchId });
  usePreloadQuery('batches.list', { workspaceId, state: 'running' });

  async function saveContent(fields: SavedContentFields) {
    await updateContent({ ...params, ...fields });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen width="narrow" title={t('content.edit')}>
      <EditedRecordView query={query}>
        {(content) => (
          <ContentForm
            params={{ workspaceId, batchId }}
            content={content}
            defaultValues={toFormValues(content)}
            onSubmit={saveContent}
          />
        )}
      </EditedRecordView>
    </Screen>
  );
}
