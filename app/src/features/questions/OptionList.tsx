import { OPTION_LETTERS, type AnswerKey, type QuestionKind } from '@tuition/core/questions';
import type { RichTextBlock } from '@tuition/core/richText';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createStyles, Icon, RADIUS, spacing, Stack, Text, Touchable, useColors, type Tone } from '../../ui';
import { RichText } from '../richText';

const BUBBLE_SIZE = 34;

/** Round for a single choice and square for a multiple choice. It is filled when `tone` is set. */
export function OptionBubble({
  letter,
  kind,
  tone,
}: {
  letter: string;
  kind: QuestionKind;
  tone: Tone | null;
}) {
  const styles = useStyles();
  const colors = useColors();
  const fillStyle = tone && { backgroundColor: colors[tone], borderColor: colors[tone] };
  return (
    <View style={[styles.bubble, kind === 'single' && styles.roundBubble, fillStyle]}>
      <Text variant="label" color={tone ? 'surface' : 'muted'}>
        {letter}
      </Text>
    </View>
  );
}

interface OptionListProps {
  kind: QuestionKind;
  optionCount: number;
  /** Absent when the options are printed on a PDF paper. */
  optionBlocks?: RichTextBlock[][];
  /** The selected letters. */
  value?: string;
  /** Highlights the right and the wrong options. */
  answerKey?: AnswerKey;
  /** Without it the list is read-only. */
  onToggle?: (letter: string) => void;
}

export function OptionList({
  kind,
  optionCount,
  optionBlocks,
  value = '',
  answerKey,
  onToggle,
}: OptionListProps) {
  const styles = useStyles();
  const colors = useColors();

  function getTone(letter: string): Tone | null {
    if (answerKey?.some((answer) => answer.includes(letter))) return 'success';
    if (!value.includes(letter)) return null;
    return answerKey ? 'danger' : 'brand';
  }

  function renderOption(letter: string, index: number) {
    const tone = getTone(letter);
    const isSelected = value.includes(letter);
    const style = [
      styles.option,
      tone && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
    ];
    const content = (
      <>
        <OptionBubble letter={letter} kind={kind} tone={isSelected ? tone : null} />
        <Stack fills>
          <RichText blocks={optionBlocks?.[index] ?? []} />
        </Stack>
        {answerKey && tone && <Icon icon={tone === 'success' ? Check : X} color={tone} />}
      </>
    );
    return onToggle ? (
      <Touchable
        key={letter}
        role={kind === 'single' ? 'radio' : 'checkbox'}
        aria-checked={isSelected}
        onPress={() => onToggle(letter)}
        style={style}
      >
        {content}
      </Touchable>
    ) : (
      <View key={letter} style={style}>
        {content}
      </View>
    );
  }

  if (optionCount === 0) return null;
  return <Stack gap="sm">{OPTION_LETTERS.slice(0, optionCount).map(renderOption)}</Stack>;
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  bubble: {
    minWidth: BUBBLE_SIZE,
    minHeight: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  roundBubble: { borderRadius: BUBBLE_SIZE },
}));
