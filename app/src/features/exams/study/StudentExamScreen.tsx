import type { StudentExam } from '@tuition/core/exams';
import { buildRecipientPath } from '@tuition/core/notifications';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { OutboxItemStatus } from '../../../offline';
import { Notice, QueryView, Screen, ScrollBody } from '../../../ui';
import { useMarkPathRead } from '../../notifications';
import { useSiblings } from '../../students';
import { ExamIntroduction } from './ExamIntroduction';
import { ResultView } from './ResultView';
import { useClockJumpListener, useHasPassed } from './serverClock';
import { Sitting } from './Sitting';
import { useAttempt } from './useAttempt';
import { usePositionDraft, type PositionDraft } from './usePositionDraft';
import { useStudentExam } from './useStudentExam';

interface ExamStageProps extends ScreenProps<'StudentExam'> {
  exam: StudentExam;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  positionDraft: PositionDraft;
}

function ExamStage(props: ExamStageProps) {
  const t = useTranslate();
  const { params, exam, clockOffsetMs, positionDraft } = props;
  const attempt = useAttempt(params, exam, clockOffsetMs, positionDraft);
  // The device submits nothing at the deadline: the server ends the attempt by its own clock.
  const isTimeUp = useHasPassed(exam.attempt?.endsAt ?? null, clockOffsetMs);
  const { unsentSubmission } = attempt;

  if (!exam.attempt) return <ExamIntroduction {...props} />;
  const { isFinished, hasLateAnswers } = exam.attempt;
  if (!isFinished && !isTimeUp && !unsentSubmission)
    return attempt.isLoaded && <Sitting {...props} attempt={attempt} />;

  const hasUnsentWork = unsentSubmission !== undefined || attempt.unsentAnswerCount > 0;
  return (
    <ScrollBody gap="lg">
      {isTimeUp && !isFinished && <Notice text={t('exams.timeUp')} />}
      {hasUnsentWork && <Notice tone="warning" text={t('exams.savedOnPhone')} />}
      {unsentSubmission?.state === 'refused' && <OutboxItemStatus item={unsentSubmission} />}
      {hasLateAnswers && <Notice tone="warning" text={t('exams.lateAnswersHeld')} />}
      {!exam.result && !hasUnsentWork && <Notice tone="success" text={t('exams.awaitingResult')} />}
      {exam.result && <ResultView result={exam.result} maxMarks={exam.maxMarks} />}
    </ScrollBody>
  );
}

export default function StudentExamScreen({ params }: ScreenProps<'StudentExam'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const positionDraft = usePositionDraft(params);
  const query = useStudentExam(params, positionDraft.isLoaded ? positionDraft.draft.position : undefined);
  const { workspaceId, studentId, batchId, contentId } = params;
  const sibling = useSiblings().findSibling(studentId);
  useMarkPathRead(buildRecipientPath(workspaceId, studentId, `/batches/${batchId}/tests/${contentId}`));
  useClockJumpListener(() => void query.refetch());
  const hasSolutions = Boolean(query.data?.releasedAt ?? query.data?.result);
  return (
    <Screen
      width={query.data?.source === 'pdf' ? 'regular' : 'narrow'}
      title={query.data?.title ?? t('content.types.test')}
      subtitle={sibling?.name}
      mainAction={
        hasSolutions && {
          label: t('exams.solutions'),
          onPress: () => navigation.navigate('ExamSolutions', params),
        }
      }
    >
      <QueryView query={query}>
        {(exam) => (
          <ExamStage
            params={params}
            exam={exam}
            clockOffsetMs={Date.parse(exam.serverTime) - query.dataUpdatedAt}
            positionDraft={positionDraft}
          />
        )}
      </QueryView>
    </Screen>
  );
}
