import type { AnswerKey, QuestionBody, QuestionKind, SolutionBody } from '@tuition/core/questions';
import { useTranslate } from '../../i18n';
import { Stack, Text } from '../../ui';
import { AttachmentList } from '../files';
import { RichText } from '../richText';
import { OptionList } from './OptionList';

/** Returns a function that formats a key as "Right answer: A, C or B". */
export function useDescribeKey(): (key: AnswerKey) => string {
  const t = useTranslate();
  return (key) => {
    const answer = key
      .map((accepted) => accepted.replace(/[A-Z](?=[A-Z])/g, '$&, '))
      .reduce((first, second) => t('questions.alternatives', { first, second }));
    return t('questions.answerIs', { answer });
  };
}

export function QuestionText({ workspaceId, body }: { workspaceId: string; body: QuestionBody }) {
  return (
    <Stack gap="sm">
      <RichText blocks={body.textBlocks} />
      <AttachmentList workspaceId={workspaceId} files={body.pictures} />
    </Stack>
  );
}

export function SolutionView({
  workspaceId,
  solution,
}: {
  workspaceId: string;
  solution: SolutionBody & { key: AnswerKey };
}) {
  const describeKey = useDescribeKey();
  return (
    <Stack gap="sm">
      <Text variant="strong" color="success">
        {describeKey(solution.key)}
      </Text>
      {solution.solutionBlocks.length > 0 && <RichText blocks={solution.solutionBlocks} />}
      <AttachmentList workspaceId={workspaceId} files={solution.solutionPictures} />
    </Stack>
  );
}

/** A question with its key and solution, as a tutor checks it. */
export function QuestionView({
  workspaceId,
  question,
}: {
  workspaceId: string;
  question: QuestionBody & SolutionBody & { kind: QuestionKind; key: AnswerKey };
}) {
  const { kind, key, optionBlocks } = question;
  return (
    <Stack gap="md">
      <QuestionText workspaceId={workspaceId} body={question} />
      <OptionList kind={kind} optionCount={optionBlocks.length} optionBlocks={optionBlocks} answerKey={key} />
      <SolutionView workspaceId={workspaceId} solution={question} />
    </Stack>
  );
}
