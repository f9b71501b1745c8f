import { addMonthsToMonth } from '@tuition/core/common';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormat, useTranslate } from '../i18n';
import { IconButton } from './Button';
import { Row } from './layout';
import { MAX_HEADING_SCALE, Text } from './Text';

const STEPPER_STYLE = { width: '100%', maxWidth: 430, alignSelf: 'center' } as const;

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
}

/** The name of a week or a month, between the arrows that lead to its neighbours. */
export function PeriodStepper({ title, previousLabel, nextLabel, onStep }: PeriodStepperProps) {
  return (
    <Row wraps={false} justify="space-between" style={STEPPER_STYLE}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="heading" align="center" aria-live="polite" maxFontSizeMultiplier={MAX_HEADING_SCALE}>
        {title}
      </Text>
      <IconButton icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

/** `value` is `YYYY-MM`. */
export function MonthStepper({ value, onChange }: { value: string; onChange: (month: string) => void }) {
  const t = useTranslate();
  return (
    <PeriodStepper
      title={useFormat().formatMonth(value)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      onStep={(direction) => onChange(addMonthsToMonth(value, direction))}
    />
  );
}
