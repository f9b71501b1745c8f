import { View } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useColors, type Tone } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Defaults to the percentage. */
  valueText?: string;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, valueText, tone = 'brand' }: ProgressBarProps) {
  const colors = useColors();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="caption">{valueText ?? `${percentage}%`}</Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percentage}
        aria-valuemin={0}
        aria-valuemax={100}
        style={{ borderRadius: 3, backgroundColor: colors.rule, overflow: 'hidden' }}
      >
        <View style={{ height: 6, width: `${percentage}%`, backgroundColor: colors[tone] }} />
      </View>
    </Stack>
  );
}
