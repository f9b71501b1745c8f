import { MINUTE_MS } from '@tuition/core/common';
import { formatCountdown, type StudentExam, type StudentExamParams } from '@tuition/core/exams';
import Timer from 'lucide-react-native/icons/timer';
import { useIsOnline } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useNow } from '../../../react/useNow';
import { Button, createStyles, Icon, Row, spacing, Stack, Text, useConfirm } from '../../../ui';
import { MarkedAnswer, TestAnswer, UncheckedAnswer, type ShownQuestion } from './answerViews';
import { BubbleSheet } from './BubbleSheet';
import type { QuestionState } from './Palette';
import { QuestionPager } from './QuestionPager';
import { TICK_INTERVAL_MS } from './serverClock';
import type { Attempt } from './useAttempt';

const WARNING_TIME_MS = 5 * MINUTE_MS;
/** More unsent answers than this mean that the signal is lost, even when the device reports a connection. */
const MAX_ANSWERS_IN_TRANSIT = 2;

function Countdown({ endsAt, clockOffsetMs }: { endsAt: string; clockOffsetMs: number }) {
  const t = useTranslate();
  const remainingMs = Date.parse(endsAt) - useNow(TICK_INTERVAL_MS).getTime() - clockOffsetMs;
  const color = remainingMs < WARNING_TIME_MS ? 'danger' : 'text';
  return (
    <Row role="timer" gap="xs">
      <Icon icon={Timer} color={color} />
      <Text variant="heading" color={color}>
        {t('exams.timeLeft', { time: formatCountdown(remainingMs) })}
      </Text>
    </Row>
  );
}

interface SittingProps {
  params: StudentExamParams;
  exam: StudentExam;
  attempt: Attempt;
  clockOffsetMs: number;
}

export function Sitting({ params, exam, attempt, clockOffsetMs }: SittingProps) {
  const t = useTranslate();
  const styles = useStyles();
  const confirmAction = useConfirm();
  const hasBacklog = attempt.unsentAnswerCount > (useIsOnline() ? MAX_ANSWERS_IN_TRANSIT : 0);
  const endsAt = exam.attempt?.endsAt ?? null;
  const answers = exam.questions.map(({ index }) => attempt.getAnswer(index));
  const answeredCount = answers.filter(({ value }) => value !== '').length;

  function getStates(index: number): QuestionState[] {
    const { value, isMarkedForReview } = attempt.getAnswer(index);
    const state = value === '' ? 'unanswered' : 'answered';
    return isMarkedForReview ? [state, 'marked'] : [state];
  }

  async function confirmSubmission() {
    const marked = answers.filter(({ isMarkedForReview }) => isMarkedForReview).length;
    const request = {
      title: t('exams.submitTitle'),
      message: t('exams.submitMessage', { answered: answeredCount, total: answers.length, marked }),
      confirmLabel: t('exams.submit'),
      isDestructive: false,
    };
    if (await confirmAction(request)) await attempt.submitAnswers();
  }

  function renderAnswer(shown: ShownQuestion) {
    if (exam.type === 'test') return <TestAnswer {...shown} attempt={attempt} />;
    const { index } = shown.question;
    const storedAnswer = exam.attempt?.answers[index];
    const { value } = storedAnswer ?? attempt.getAnswer(index);
    if (value === '')
      return (
        <UncheckedAnswer
          {...shown}
          onCheck={(checkedValue) => attempt.changeAnswer(index, { value: checkedValue })}
        />
      );
    return <MarkedAnswer {...shown} params={params} value={value} isUnlocked={storedAnswer !== undefined} />;
  }

  return (
    <>
      <Row style={styles.statusBar}>
        <Stack fills gap="none">
          {endsAt !== null && <Countdown endsAt={endsAt} clockOffsetMs={clockOffsetMs} />}
          <Row wraps>
            <Text variant="caption">
              {t('exams.stateCount', {
                state: t('exams.states.answered'),
                total: `${answeredCount}/${answers.length}`,
              })}
            </Text>
            {hasBacklog && (
              <Text variant="label" color="warning">
                {t('offline.waiting')}
              </Text>
            )}
          </Row>
        </Stack>
        <Button variant="secondary" label={t('exams.submit')} onPress={confirmSubmission} />
      </Row>
      {exam.source === 'pdf' && exam.type === 'test' ? (
        <BubbleSheet workspaceId={params.workspaceId} exam={exam} attempt={attempt} />
      ) : (
        <QuestionPager
          params={params}
          exam={exam}
          position={attempt.position}
          onPositionChange={attempt.setPosition}
          getStates={getStates}
          renderAnswer={renderAnswer}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  statusBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
