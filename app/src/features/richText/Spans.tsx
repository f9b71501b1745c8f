import type { RichTextSpan, TextSpan } from '@tuition/core/richText';
import { Linking, Platform } from 'react-native';
import { createStyles, Row, Text, typography, useFeedback } from '../../ui';
import { Formula } from './Formula';

type Variant = 'body' | 'heading';

function StyledText({
  span: { text, styles: styleNames, url },
  variant,
}: {
  span: TextSpan;
  variant: Variant;
}) {
  const styles = useStyles();
  const { showError } = useFeedback();
  const style = styleNames.map((name) => styles[name]);
  if (url === null)
    return (
      <Text variant={variant} style={style}>
        {text}
      </Text>
    );
  // In a browser, only a real anchor opens by keyboard.
  const linkProps =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(url).catch(showError) };
  return (
    <Text {...linkProps} role="link" variant={variant} color="brand" style={[style, styles.underline]}>
      {text}
    </Text>
  );
}

function isOnBaseline(span: RichTextSpan): span is TextSpan {
  return span.kind === 'text' && !span.styles.includes('subscript') && !span.styles.includes('superscript');
}

/** One paragraph's text and maths. */
export function Spans({ spans, variant = 'body' }: { spans: RichTextSpan[]; variant?: Variant }) {
  if (spans.every(isOnBaseline)) {
    return (
      <Text selectable variant={variant}>
        {spans.map((span, index) => (
          <StyledText key={index} span={span} variant={variant} />
        ))}
      </Text>
    );
  }
  // On a phone, nested text cannot be raised or lowered and its lines cannot grow, so the words wrap as views.
  return (
    <Row wraps gap="none">
      {spans.flatMap((span, spanIndex) =>
        span.kind === 'formula' ? (
          <Formula key={spanIndex} formula={span} fontSize={typography[variant].fontSize} />
        ) : (
          (span.text.match(/\S+\s*|\s+/g) ?? []).map((word, wordIndex) => (
            <StyledText key={`${spanIndex}:${wordIndex}`} span={{ ...span, text: word }} variant={variant} />
          ))
        ),
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bold: { fontWeight: typography.strong.fontWeight },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.mutedTint },
  subscript: { fontSize: typography.micro.fontSize, top: 5 },
  superscript: { fontSize: typography.micro.fontSize, top: -5 },
}));
