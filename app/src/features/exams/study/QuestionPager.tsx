import type { StudentExam, StudentExamParams } from '@tuition/core/exams';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../i18n';
import {
  Button,
  Footer,
  joinDetails,
  QueryView,
  EqualRow,
  ScrollBody,
  Section,
  Stack,
  Text,
} from '../../../ui';
import { AttachmentList } from '../../files';
import { QuestionText } from '../../questions';
import type { ShownQuestion } from './answerViews';
import { getShownNumber, Palette, type QuestionState } from './Palette';
import { useQuestionBody } from './useQuestionBody';

interface QuestionPagerProps {
  params: StudentExamParams;
  exam: StudentExam;
  position: number;
  onPositionChange: (position: number) => void;
  getStates: (index: number) => QuestionState[];
  renderAnswer: (shown: ShownQuestion) => ReactNode;
}

/** Shows one question at a time, with the palette and buttons for its neighbours. */
export function QuestionPager({
  params,
  exam,
  position,
  onPositionChange,
  getStates,
  renderAnswer,
}: QuestionPagerProps) {
  const t = useTranslate();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const question = exam.questions[position];
  if (!question) throw new RangeError(`position ${position} is outside the exam's questions`);
  const bodyQuery = useQuestionBody(params, exam, question.index);
  const { kind, marking, sectionIndex } = question;
  const total = exam.questions.length;
  const number = getShownNumber(exam, position);

  return (
    <>
      <ScrollBody key={position} gap="md">
        <Section
          title={t(exam.source === 'pdf' ? 'exams.questionNumber' : 'exams.questionPosition', {
            number,
            total,
          })}
          action={{ label: t('exams.palette'), icon: LayoutGrid, onPress: () => setIsPaletteOpen(true) }}
        >
          <Stack gap="none">
            <Text variant="caption">
              {joinDetails(exam.sectionNames[sectionIndex], t(`questions.kinds.${kind}`))}
            </Text>
            <Text variant="caption">
              {joinDetails(
                t('exams.markingSummary', { correct: marking.correctMarks, penalty: marking.penalty }),
                kind === 'multiple' && marking.hasPartialCredit && t('exams.partialCredit'),
              )}
            </Text>
          </Stack>
        </Section>
        <AttachmentList workspaceId={params.workspaceId} files={exam.paperFiles} />
        <QueryView query={bodyQuery}>
          {(body) => (
            <>
              <QuestionText workspaceId={params.workspaceId} body={body} />
              {renderAnswer({ question, body })}
            </>
          )}
        </QueryView>
      </ScrollBody>
      <Footer>
        <EqualRow>
          <Button
            variant="secondary"
            label={t('exams.previous')}
            isDisabled={position === 0}
            onPress={() => onPositionChange(position - 1)}
          />
          <Button
            label={t('exams.next')}
            isDisabled={position === total - 1}
            onPress={() => onPositionChange(position + 1)}
          />
        </EqualRow>
      </Footer>
      {isPaletteOpen && (
        <Palette
          exam={exam}
          currentPosition={position}
          getStates={getStates}
          onClose={() => setIsPaletteOpen(false)}
          onSelect={(selectedPosition) => {
            onPositionChange(selectedPosition);
            setIsPaletteOpen(false);
          }}
        />
      )}
    </>
  );
}
