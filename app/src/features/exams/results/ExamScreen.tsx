import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useApiQuery, useApiWrite, usePagedQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { QueryView, Screen, Tabs, useConfirm } from '../../../ui';
import { useRemindRest, useRemoveContentAction } from '../../classwork';
import { AttemptList } from './AttemptList';
import { QuestionStatistics } from './QuestionStatistics';

const SECTIONS = ['results', 'questions'] as const;

export default function ExamScreen({ params: { section, ...params } }: ScreenProps<'Exam'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const confirmAction = useConfirm();
  const query = useApiQuery('exams.get', params);
  const attemptsQuery = usePagedQuery('exams.listAttempts', params);
  const releaseResults = useApiWrite('exams.release');
  const remindRest = useRemindRest(params);
  const exam = query.data;
  const title = exam?.title ?? t('content.types.test');
  const removeAction = useRemoveContentAction(params, title);
  const showsQuestions = section === 'questions';
  const canRelease = exam?.type === 'test' && exam.releasedAt === null;

  async function confirmRelease() {
    const request = {
      title: t('exams.release'),
      message: t('exams.releaseMessage'),
      confirmLabel: t('exams.release'),
      isDestructive: false,
    };
    if (await confirmAction(request)) await releaseResults(params);
  }

  const releaseAction = canRelease && { label: t('exams.release'), icon: Send, onPress: confirmRelease };
  // Releasing closes the test, so it is not the main action until someone has finished.
  const hasFinishedAttempt = attemptsQuery.data?.items.some(({ isFinished }) => isFinished) ?? false;
  return (
    <Screen
      title={title}
      subtitle={exam && t(`exams.types.${exam.type}`)}
      actions={
        exam && [
          {
            label: t('exams.editSchedule'),
            icon: Pencil,
            onPress: () => navigation.navigate('ExamSchedule', params),
          },
        ]
      }
      menu={
        exam && [
          exam.releasedAt === null && { label: t('submissions.remindRest'), icon: Bell, onPress: remindRest },
          !hasFinishedAttempt && releaseAction,
          removeAction,
        ]
      }
      mainAction={hasFinishedAttempt && releaseAction}
      tabs={
        <Tabs
          label={t('content.sections')}
          options={SECTIONS.map((value) => ({ value, label: t(`exams.${value}`) }))}
          value={showsQuestions ? 'questions' : 'results'}
          onChange={(name) => navigation.setParams({ section: name })}
        />
      }
    >
      <QueryView query={query}>
        {(shown) =>
          showsQuestions ? (
            <QuestionStatistics params={params} exam={shown} query={query} />
          ) : (
            <AttemptList params={params} exam={shown} query={attemptsQuery} />
          )
        }
      </QueryView>
    </Screen>
  );
}
