import { toggleOption, type QuestionOutline, type StudentExamParams } from '@tuition/core/exams';
import type { QuestionBody } from '@tuition/core/questions';
import { useState } from 'react';
import { useApiQuery, useIsOnline } from '../../../api';
import { useTranslate } from '../../../i18n';
import { Badge, Button, Checkbox, FieldFrame, Notice, Panel, QueryView, Row, Text } from '../../../ui';
import { OptionList, SolutionView } from '../../questions';
import { NumberInput } from './NumberInput';
import { STYLES_BY_STATE } from './Palette';
import type { Attempt } from './useAttempt';

export interface ShownQuestion {
  question: QuestionOutline;
  body: QuestionBody;
}

function AnswerInput({
  question,
  body,
  value,
  onChange,
}: ShownQuestion & { value: string; onChange: (value: string) => void }) {
  const t = useTranslate();
  const { kind, optionCount } = question;
  if (kind === 'numerical')
    return (
      <FieldFrame label={t('exams.yourAnswer')}>
        <NumberInput label={t('exams.yourAnswer')} value={value} onChange={onChange} />
      </FieldFrame>
    );
  return (
    <OptionList
      kind={kind}
      optionCount={optionCount}
      optionBlocks={body.optionBlocks}
      value={value}
      onToggle={(letter) => onChange(toggleOption(kind, value, letter))}
    />
  );
}

export function TestAnswer({ attempt, ...shown }: ShownQuestion & { attempt: Attempt }) {
  const t = useTranslate();
  const { index } = shown.question;
  const answer = attempt.getAnswer(index);
  return (
    <>
      <AnswerInput
        {...shown}
        value={answer.value}
        onChange={(value) => attempt.changeAnswer(index, { value })}
      />
      <Row wraps justify="space-between">
        <Checkbox
          label={t('exams.markForReview')}
          value={answer.isMarkedForReview}
          onChange={(isMarkedForReview) => attempt.changeAnswer(index, { isMarkedForReview })}
        />
        {answer.value !== '' && (
          <Button
            variant="text"
            label={t('exams.clearAnswer')}
            onPress={() => attempt.changeAnswer(index, { value: '' })}
          />
        )}
      </Row>
    </>
  );
}

/** A practice answer is final, so it is sent only when the student checks it. */
export function UncheckedAnswer({ onCheck, ...shown }: ShownQuestion & { onCheck: (value: string) => void }) {
  const t = useTranslate();
  const [value, setValue] = useState('');
  return (
    <>
      <AnswerInput {...shown} value={value} onChange={setValue} />
      <Button
        variant="secondary"
        label={t('exams.checkAnswer')}
        isDisabled={value === ''}
        onPress={() => onCheck(value)}
      />
    </>
  );
}

interface MarkedAnswerProps extends ShownQuestion {
  params: StudentExamParams;
  value: string;
  /** False while a practice answer has not reached the server, which withholds the solution until then. */
  isUnlocked?: boolean;
}

export function MarkedAnswer({ params, question, body, value, isUnlocked = true }: MarkedAnswerProps) {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const { index, kind, optionCount } = question;
  const query = useApiQuery('exams.getSolution', { ...params, index }, { isEnabled: isUnlocked });
  return (
    <>
      <OptionList
        kind={kind}
        optionCount={optionCount}
        optionBlocks={body.optionBlocks}
        value={value}
        answerKey={query.data?.key}
      />
      {kind === 'numerical' && value !== '' && (
        <FieldFrame label={t('exams.yourAnswer')}>
          <Text variant="title">{value}</Text>
        </FieldFrame>
      )}
      {isUnlocked || isOnline ? (
        <QueryView query={query}>
          {(solution) => (
            <Panel>
              <Row justify="space-between">
                <Badge
                  tone={STYLES_BY_STATE[solution.outcome].tone}
                  label={t(`exams.outcomes.${solution.outcome}`)}
                />
                <Text variant="heading">{solution.marks > 0 ? `+${solution.marks}` : solution.marks}</Text>
              </Row>
              <SolutionView workspaceId={params.workspaceId} solution={solution} />
            </Panel>
          )}
        </QueryView>
      ) : (
        <Notice tone="warning" text={t('exams.savedOnPhone')} />
      )}
    </>
  );
}
