import {
  mergeAnswers,
  type Answer,
  type Answers,
  type StudentExam,
  type StudentExamParams,
} from '@tuition/core/exams';
import { useEffect, useEffectEvent } from 'react';
import { useDraft, useOutbox, useOutboxItems } from '../../../offline';
import { useFeedback } from '../../../ui';
import type { PositionDraft } from './usePositionDraft';

const BLANK_ANSWER: Answer = { revision: 0, value: '', isMarkedForReview: false };

export type Attempt = ReturnType<typeof useAttempt>;

/** A student's answers. Each change is written to the device and queued in the outbox. */
export function useAttempt(
  params: StudentExamParams,
  exam: StudentExam,
  clockOffsetMs: number,
  positionDraft: PositionDraft,
) {
  const { contentId, studentId } = params;
  const outbox = useOutbox();
  const { showError } = useFeedback();
  const answersDraft = useDraft<Answers>(`examAnswers:${studentId}:${contentId}`, {});
  const isOwnItem = ({ input }: { input: StudentExamParams }) =>
    input.contentId === contentId && input.studentId === studentId;
  const unsentItems = useOutboxItems('exams.saveAnswers').filter(isOwnItem);
  const unsentSubmission = useOutboxItems('exams.submit').find(isOwnItem);
  const unsentAnswers = mergeAnswers(...unsentItems.map(({ input }) => input.answers));
  const answers = mergeAnswers(exam.attempt?.answers ?? {}, unsentAnswers, answersDraft.draft);
  const label = { key: 'exams.answerSheets' } as const;

  const isFinished = exam.attempt?.isFinished;
  const clearDrafts = useEffectEvent(() =>
    Promise.all([answersDraft.clearDraft(), positionDraft.clearDraft()]),
  );
  useEffect(() => {
    if (isFinished) void clearDrafts();
  }, [isFinished]);

  function getAnswer(index: number): Answer {
    return answers[index] ?? BLANK_ANSWER;
  }

  /** Replaces the unsent items with one, so that a returning signal needs a single request. */
  async function queueAnswers(changes: Answers): Promise<void> {
    const input = { ...params, answers: { ...unsentAnswers, ...changes } };
    await outbox.enqueueItem({
      route: 'exams.saveAnswers',
      input,
      label,
      skipsRefresh: exam.type === 'test',
    });
    for (const item of unsentItems) await outbox.removeItem(item);
  }

  function changeAnswer(index: number, fields: Partial<Omit<Answer, 'revision'>>): void {
    const previous = getAnswer(index);
    // The server's time orders changes that are made on different devices.
    const revision = Math.max(Date.now() + clockOffsetMs, previous.revision + 1);
    const changes = { [index]: { ...previous, ...fields, revision } };
    Promise.all([answersDraft.updateDraft(changes), queueAnswers(changes)]).catch(showError);
  }

  return {
    isLoaded: answersDraft.isLoaded && positionDraft.isLoaded,
    position: positionDraft.draft.position,
    setPosition: (position: number) => void positionDraft.updateDraft({ position }),
    unsentAnswerCount: Object.keys(unsentAnswers).length,
    unsentSubmission,
    getAnswer,
    changeAnswer,
    submitAnswers: () => outbox.enqueueItem({ route: 'exams.submit', input: { ...params, answers }, label }),
  };
}
