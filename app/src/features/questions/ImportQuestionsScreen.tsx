import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Screen } from '../../ui';
import { ImportQuestions } from './ImportQuestions';

export default function ImportQuestionsScreen({ params }: ScreenProps<'ImportQuestions'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Screen width="narrow" title={t('questions.paste')}>
      <ImportQuestions
        workspaceId={params.workspaceId}
        onImported={() => navigation.popTo('QuestionBank', params)}
      />
    </Screen>
  );
}
