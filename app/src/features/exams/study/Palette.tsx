import type { StudentExam } from '@tuition/core/exams';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import Gift from 'lucide-react-native/icons/gift';
import Minus from 'lucide-react-native/icons/minus';
import Slash from 'lucide-react-native/icons/slash';
import X from 'lucide-react-native/icons/x';
import { useTranslate } from '../../../i18n';
import { Icon, RADIUS, Row, Section, Sheet, Text, Touchable, useColors } from '../../../ui';

export const STYLES_BY_STATE = {
  answered: { tone: 'success', icon: Check, labelKey: 'exams.states.answered' },
  unanswered: { tone: 'muted', icon: Minus, labelKey: 'exams.states.unanswered' },
  marked: { tone: 'warning', icon: Bookmark, labelKey: 'exams.states.marked' },
  correct: { tone: 'success', icon: Check, labelKey: 'exams.outcomes.correct' },
  partial: { tone: 'warning', icon: Contrast, labelKey: 'exams.outcomes.partial' },
  wrong: { tone: 'danger', icon: X, labelKey: 'exams.outcomes.wrong' },
  blank: { tone: 'muted', icon: Minus, labelKey: 'exams.outcomes.blank' },
  dropped: { tone: 'info', icon: Slash, labelKey: 'exams.outcomes.dropped' },
  bonus: { tone: 'info', icon: Gift, labelKey: 'exams.outcomes.bonus' },
} as const;
export type QuestionState = keyof typeof STYLES_BY_STATE;

const CELL_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS,
  borderWidth: 2,
} as const;

/** A shuffled test is numbered in the student's own order. A PDF paper keeps its printed numbers. */
export function getShownNumber({ source, questions }: StudentExam, position: number): number {
  return (source === 'pdf' ? questions[position]?.number : undefined) ?? position + 1;
}

interface PaletteProps {
  exam: StudentExam;
  currentPosition: number;
  /** A question may be both answered and marked for review. The last state gives its colour. */
  getStates: (index: number) => QuestionState[];
  onSelect: (position: number) => void;
  onClose: () => void;
}

export function Palette({ exam, currentPosition, getStates, onSelect, onClose }: PaletteProps) {
  const t = useTranslate();
  const colors = useColors();
  const cells = exam.questions.map(({ index, sectionIndex }, position) => ({
    position,
    sectionIndex,
    states: getStates(index),
  }));
  const allStates = cells.flatMap(({ states }) => states);

  function renderLegendEntry(state: QuestionState) {
    const { tone, icon, labelKey } = STYLES_BY_STATE[state];
    const total = allStates.filter((other) => other === state).length;
    return (
      <Row key={state} gap="xs">
        <Icon icon={icon} color={tone} size={16} />
        <Text variant="caption">{t('exams.stateCount', { state: t(labelKey), total })}</Text>
      </Row>
    );
  }

  function renderCell({ position, states }: (typeof cells)[number]) {
    const number = getShownNumber(exam, position);
    const stateStyles = states.map((state) => STYLES_BY_STATE[state]);
    const tone = stateStyles[stateStyles.length - 1]?.tone ?? 'muted';
    const backgroundColor = colors[`${tone}Tint`];
    return (
      <Touchable
        key={position}
        aria-label={t('exams.questionState', {
          number,
          state: stateStyles.map(({ labelKey }) => t(labelKey)).join(', '),
        })}
        onPress={() => onSelect(position)}
        style={[
          CELL_STYLE,
          { backgroundColor, borderColor: position === currentPosition ? colors.text : backgroundColor },
        ]}
      >
        <Text variant="strong" color={tone}>
          {number}
        </Text>
        <Row gap="none">
          {stateStyles.map(({ icon, labelKey }) => (
            <Icon key={labelKey} icon={icon} color={tone} size={14} />
          ))}
        </Row>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('exams.palette')} onClose={onClose}>
      <Row wraps gap="md">
        {[...new Set(allStates)].map(renderLegendEntry)}
      </Row>
      {exam.sectionNames.map((name, sectionIndex) => (
        <Section key={sectionIndex} title={name}>
          <Row wraps>{cells.filter((cell) => cell.sectionIndex === sectionIndex).map(renderCell)}</Row>
        </Section>
      ))}
    </Sheet>
  );
}
