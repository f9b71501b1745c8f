import { identity } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useApiQuery, useApiWrite, usePreloadQuery } from '../../api';
import { useAssertUnchanged } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { QueryView, Screen, useConfirm, useFeedback } from '../../ui';
import { QuestionForm } from './QuestionForm';

export default function EditQuestionScreen({ params }: ScreenProps<'EditQuestion'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const confirmAction = useConfirm();
  const query = useApiQuery('questions.get', params);
  const assertUnchanged = useAssertUnchanged('questions.get', params, identity);
  const updateQuestion = useApiWrite('questions.update');
  const removeQuestion = useApiWrite('questions.remove');
  const { workspaceId } = params;
  usePreloadQuery('questions.listTags', { workspaceId });

  async function confirmRemoval() {
    const request = {
      title: t('questions.remove'),
      message: t('questions.removeMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirmAction(request))) return;
    await removeQuestion(params);
    navigation.popTo('QuestionBank', { workspaceId });
  }

  return (
    <Screen
      width="narrow"
      title={t('questions.edit')}
      actions={[{ label: t('questions.remove'), icon: Trash, onPress: confirmRemoval }]}
    >
      <QueryView query={query}>
        {(question) => (
          <QuestionForm
            workspaceId={workspaceId}
            question={question}
            onSubmit={async (input) => {
              await assertUnchanged(question);
              await updateQuestion({ ...input, ...params });
              showToast(t('common.saved'));
              navigation.popTo('QuestionBank', { workspaceId });
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
