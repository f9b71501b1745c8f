import type { RichTextBlock } from '@tuition/core/richText';
import { View } from 'react-native';
import { createStyles, Row, spacing, Stack, Text } from '../../ui';
import { Spans } from './Spans';

const INDENT_WIDTH = 26;
const MAX_INDENT_LEVEL = 4;

function Block({ block: { kind, cells, indentLevel, marker } }: { block: RichTextBlock }) {
  const styles = useStyles();
  return (
    <Row gap="none" align="stretch" style={kind === 'tableRow' ? styles.tableRowFrame : styles.blockFrame}>
      {indentLevel > 0 && (
        <Stack
          align="flex-end"
          style={[styles.marker, { minWidth: Math.min(indentLevel, MAX_INDENT_LEVEL) * INDENT_WIDTH }]}
        >
          <Text>{marker}</Text>
        </Stack>
      )}
      {cells.map((spans, index) => (
        <Stack key={index} fills style={styles[kind]}>
          <Spans spans={spans} variant={kind === 'heading' ? 'heading' : 'body'} />
        </Stack>
      ))}
    </Row>
  );
}

/** Draws the blocks that the server's `renderRichText` produced. */
export function RichText({ blocks }: { blocks: RichTextBlock[] }) {
  return (
    <View>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  blockFrame: { paddingVertical: spacing.xs },
  // The negative margins merge the borders of neighbouring cells.
  tableRowFrame: { marginBottom: -1 },
  tableRow: { marginRight: -1, padding: spacing.sm, borderWidth: 1, borderColor: colors.rule },
  marker: { paddingRight: spacing.sm },
  paragraph: {},
  heading: { paddingTop: spacing.xs },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.outline },
  code: { padding: spacing.sm, backgroundColor: colors.mutedTint },
}));
