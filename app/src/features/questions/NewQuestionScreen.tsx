import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Screen } from '../../ui';
import { QuestionForm } from './QuestionForm';

export default function NewQuestionScreen({ params }: ScreenProps<'NewQuestion'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createQuestion = useApiWrite('questions.create');
  return (
    <Screen width="narrow" title={t('questions.add')}>
      <QuestionForm
        workspaceId={params.workspaceId}
        onSubmit={async (input) => {
          await createQuestion(input);
          navigation.popTo('QuestionBank', params);
        }}
      />
    </Screen>
  );
}
