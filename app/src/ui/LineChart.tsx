import { clamp } from 'es-toolkit';
import { lazy, Suspense, useState, type ComponentProps, type ComponentType } from 'react';
import { Pressable, View } from 'react-native';
import type ChartLinesComponent from './ChartLines';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { createStyles, RADIUS, useColors, useFontScale, type Colors } from './theme';

const PLOT_HEIGHT = 150;
const GUTTER = 10;
const DOT_SIZE = 8;
const MIN_LABEL_WIDTH = 48;

// When the module cannot be fetched, as when offline, the chart still shows its points.
const ChartLines = lazy<ComponentType<ComponentProps<typeof ChartLinesComponent>>>(() =>
  import('./ChartLines').catch(() => ({ default: () => null })),
);

interface LineChartProps {
  /** One short label for each point. */
  labels: string[];
  /** Each series has one value for each label. */
  series: { label: string; values: number[]; color: keyof Colors; isDashed?: boolean }[];
  formatValue: (value: number) => string;
  /** The top of the scale, which starts at 0. Defaults to the largest value. */
  maxValue?: number;
}

/** Lines over shared labels. It shows the values at the last point, or at the one that was tapped. */
export function LineChart({ labels, series, formatValue, maxValue }: LineChartProps) {
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [tappedIndex, setTappedIndex] = useState(Infinity);
  const selectedIndex = Math.min(tappedIndex, labels.length - 1);
  const scaleTop = maxValue ?? Math.max(1, ...series.flatMap(({ values }) => values));
  const columnWidth = width / labels.length;
  const minLabelWidth = MIN_LABEL_WIDTH * useFontScale();
  const labelInterval = Math.ceil(minLabelWidth / columnWidth);
  const lines = series.map(({ values, color, isDashed }) => ({
    values: values.map((value) => clamp(value, 0, scaleTop)),
    color: colors[color],
    isDashed,
  }));

  function getOffsetFromTop(value: number): number {
    return GUTTER + (1 - value / scaleTop) * (PLOT_HEIGHT - 2 * GUTTER);
  }

  function describePoint(index: number): string {
    const readings = series.map(({ label, values }) => `${label} ${formatValue(values[index] ?? 0)}`);
    return [labels[index], ...readings].join(', ');
  }

  return (
    <Stack gap="sm">
      <Row wraps gap="lg" align="flex-start">
        {series.map(({ label, values, color }) => (
          <Stack key={label} gap="none" style={styles.reading}>
            <Row>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text variant="caption">{`${label} · ${labels[selectedIndex] ?? ''}`}</Text>
            </Row>
            <Text variant="title">{formatValue(values[selectedIndex] ?? 0)}</Text>
          </Stack>
        ))}
      </Row>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {labels.map((_label, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={describePoint(index)}
            onPress={() => setTappedIndex(index)}
            style={[styles.column, index === selectedIndex && labels.length > 1 && styles.selectedColumn]}
          >
            {lines.map(({ values, color }, lineIndex) => (
              <View
                key={lineIndex}
                style={[
                  styles.dot,
                  styles.point,
                  { backgroundColor: color, top: getOffsetFromTop(values[index] ?? 0) },
                ]}
              />
            ))}
          </Pressable>
        ))}
        <View style={[styles.overlay, styles.baseline]} />
        {width > 0 && labels.length > 1 && (
          <View aria-hidden style={[styles.overlay, { left: columnWidth / 2 }]}>
            <Suspense>
              <ChartLines
                lines={lines}
                maxValue={scaleTop}
                width={width - columnWidth}
                height={PLOT_HEIGHT}
                gutter={GUTTER}
              />
            </Suspense>
          </View>
        )}
      </View>
      <Row aria-hidden gap="none" style={styles.axis}>
        {labels.map((label, index) => (
          <View key={index} style={styles.column}>
            {(labels.length - 1 - index) % labelInterval === 0 && (
              <View style={{ width: Math.max(minLabelWidth, columnWidth) }}>
                <Text variant="micro" color="muted" align="center">
                  {label}
                </Text>
              </View>
            )}
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  reading: { maxWidth: '100%' },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, overflow: 'hidden' },
  column: { flex: 1, alignItems: 'center', borderRadius: RADIUS },
  selectedColumn: { backgroundColor: colors.ground },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  baseline: {
    left: 0,
    right: 0,
    bottom: GUTTER - 1,
    height: 1,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  point: { position: 'absolute', marginTop: -DOT_SIZE / 2 },
  axis: { alignItems: 'flex-start' },
}));
