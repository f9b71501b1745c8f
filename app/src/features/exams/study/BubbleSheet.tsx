import { FlashList } from '@shopify/flash-list';
import { toggleOption, type QuestionOutline, type StudentExam } from '@tuition/core/exams';
import { OPTION_LETTERS } from '@tuition/core/questions';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslate } from '../../../i18n';
import {
  createStyles,
  Row,
  spacing,
  Stack,
  Text,
  ToggleIconButton,
  Touchable,
  useIsWideLayout,
} from '../../../ui';
import { InlinePdf } from '../../files';
import { OptionBubble } from '../../questions';
import { NumberInput } from './NumberInput';
import type { Attempt } from './useAttempt';

function BubbleRow({ question, attempt }: { question: QuestionOutline; attempt: Attempt }) {
  const t = useTranslate();
  const styles = useStyles();
  const { index, number, kind, optionCount } = question;
  const { value, isMarkedForReview } = attempt.getAnswer(index);

  function renderBubble(letter: string) {
    const isSelected = value.includes(letter);
    return (
      <Touchable
        key={letter}
        role={kind === 'single' ? 'radio' : 'checkbox'}
        aria-label={t('exams.bubble', { number, letter })}
        aria-checked={isSelected}
        onPress={() => attempt.changeAnswer(index, { value: toggleOption(kind, value, letter) })}
        style={styles.bubbleTarget}
      >
        <OptionBubble letter={letter} kind={kind} tone={isSelected ? 'brand' : null} />
      </Touchable>
    );
  }

  return (
    <Row style={styles.row}>
      <Text variant="strong" style={styles.number}>
        {number}
      </Text>
      <Stack fills>
        {kind === 'numerical' ? (
          <NumberInput
            key={index}
            label={t('exams.questionNumber', { number })}
            value={value}
            onChange={(text) => attempt.changeAnswer(index, { value: text })}
          />
        ) : (
          <Row gap="none">{OPTION_LETTERS.slice(0, optionCount).map(renderBubble)}</Row>
        )}
      </Stack>
      <ToggleIconButton
        role="checkbox"
        icon={Bookmark}
        label={t('exams.markNumberForReview', { number })}
        isSelected={isMarkedForReview}
        onPress={() => attempt.changeAnswer(index, { isMarkedForReview: !isMarkedForReview })}
      />
    </Row>
  );
}

/** A PDF paper and its answer sheet, which scroll separately. */
export function BubbleSheet({
  workspaceId,
  exam,
  attempt,
}: {
  workspaceId: string;
  exam: StudentExam;
  attempt: Attempt;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [paper] = exam.paperFiles;
  return (
    <Stack fills gap="none" style={isWide && styles.wideLayout}>
      {paper && <InlinePdf workspaceId={workspaceId} file={paper} />}
      <Stack gap="none" style={isWide ? styles.wideSheet : styles.sheet}>
        <FlashList
          data={exam.questions}
          extraData={attempt}
          keyExtractor={({ index }) => String(index)}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item, index }) => (
            <>
              {item.sectionIndex !== exam.questions[index - 1]?.sectionIndex && (
                <Row wraps justify="space-between" style={styles.sectionHeader}>
                  <Text role="heading" aria-level={2} variant="strong">
                    {exam.sectionNames[item.sectionIndex]}
                  </Text>
                  <Text variant="caption">
                    {t('exams.markingSummary', {
                      correct: item.marking.correctMarks,
                      penalty: item.marking.penalty,
                    })}
                  </Text>
                </Row>
              )}
              <BubbleRow question={item} attempt={attempt} />
            </>
          )}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  wideLayout: { flexDirection: 'row' },
  sheet: { height: '42%', borderTopWidth: 1, borderColor: colors.outline },
  wideSheet: { width: 340, borderLeftWidth: 1, borderColor: colors.outline },
  sectionHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  number: { minWidth: 32 },
  bubbleTarget: { justifyContent: 'center', alignItems: 'flex-start' },
}));
