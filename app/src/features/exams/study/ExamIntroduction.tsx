import type { StudentExam, StudentExamParams } from '@tuition/core/exams';
import { useApiWrite } from '../../../api';
import { useTranslate } from '../../../i18n';
import { Button, Footer, Notice, ScrollBody, StatGrid, Text } from '../../../ui';
import { ExamWindow } from '../ExamWindow';
import { useHasPassed } from './serverClock';

interface ExamIntroductionProps {
  params: StudentExamParams;
  exam: StudentExam;
  clockOffsetMs: number;
}

export function ExamIntroduction({ params, exam, clockOffsetMs }: ExamIntroductionProps) {
  const t = useTranslate();
  const startAttempt = useApiWrite('exams.start');
  const isTest = exam.type === 'test';
  const hasOpened = useHasPassed(exam.opensAt, clockOffsetMs);
  const hasClosed = useHasPassed(isTest ? exam.closesAt : null, clockOffsetMs);
  return (
    <>
      <ScrollBody gap="lg">
        <StatGrid
          stats={[
            { label: t('exams.questions'), value: String(exam.questions.length) },
            { label: t('exams.marks'), value: String(exam.maxMarks) },
            isTest && { label: t('exams.minutes'), value: String(exam.durationMinutes) },
          ]}
        />
        <ExamWindow exam={exam} />
        {!hasOpened && <Notice text={t('exams.notOpen')} />}
        {hasClosed ? (
          <Notice tone="warning" text={t('exams.closed')} />
        ) : (
          <Text>{t(isTest ? 'exams.testRules' : 'exams.practiceRules')}</Text>
        )}
      </ScrollBody>
      {!hasClosed && (
        <Footer>
          <Button
            label={t(isTest ? 'exams.start' : 'exams.startPractice')}
            isDisabled={!hasOpened}
            onPress={() => startAttempt(params)}
          />
        </Footer>
      )}
    </>
  );
}
