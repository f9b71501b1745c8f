import type { FormulaSpan } from '@tuition/core/richText';
import { ScrollView, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createStyles, spacing, useColors, useFontScale } from '../../ui';

/** Matches the maths font's x-height to the text's. */
const MATHS_SCALE = 1.1;
/** How far Mukta's baseline lies below the middle of a line, in em. */
const BASELINE_OFFSET_EM = 0.3;
/** A wider formula might not fit a small phone, so it takes its own line and scrolls. */
const MAX_INLINE_WIDTH = 260;

export function Formula({ formula, fontSize }: { formula: FormulaSpan; fontSize: number }) {
  const styles = useStyles();
  const colors = useColors();
  const textEm = fontSize * useFontScale();
  const mathsEm = textEm * MATHS_SCALE;
  const width = formula.width * mathsEm;
  const height = formula.height * mathsEm;
  const image = (
    <View accessible role="img" aria-label={formula.tex}>
      <SvgXml xml={formula.svg} width={width} height={height} color={colors.text} />
    </View>
  );

  if (formula.isDisplay || width > MAX_INLINE_WIDTH) {
    return (
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.ownLine}
        contentContainerStyle={styles.ownLineContent}
      >
        {image}
      </ScrollView>
    );
  }
  // A line centres its items, so padding the shorter side puts the formula's baseline on the text's.
  const heightBelowMiddle = formula.depth * mathsEm + BASELINE_OFFSET_EM * textEm;
  const excessAbove = height - 2 * heightBelowMiddle;
  return (
    <View style={{ paddingTop: Math.max(0, -excessAbove), paddingBottom: Math.max(0, excessAbove) }}>
      {image}
    </View>
  );
}

const useStyles = createStyles(() => ({
  ownLine: { width: '100%' },
  ownLineContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
}));
