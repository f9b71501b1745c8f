import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Button, Row, Screen } from '../../ui';
import { QuestionList } from './QuestionList';

export default function QuestionBankScreen({ params }: ScreenProps<'QuestionBank'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('questions.title')}
      mainAction={{
        label: t('questions.add'),
        icon: Plus,
        onPress: () => navigation.navigate('NewQuestion', params),
      }}
    >
      <QuestionList
        workspaceId={params.workspaceId}
        onPressQuestion={(questionId) => navigation.navigate('EditQuestion', { ...params, questionId })}
        header={
          <Row>
            <Button
              variant="secondary"
              icon={ClipboardPaste}
              label={t('questions.paste')}
              onPress={() => navigation.navigate('ImportQuestions', params)}
            />
          </Row>
        }
      />
    </Screen>
  );
}
