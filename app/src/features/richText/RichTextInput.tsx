import type { RichTextBlock } from '@tuition/core/richText';
import Eye from 'lucide-react-native/icons/eye';
import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { useApiClient } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import {
  Button,
  createStyles,
  FieldFrame,
  RADIUS,
  Row,
  Sheet,
  Spinner,
  Stack,
  Text,
  type FieldFrameProps,
} from '../../ui';
import { hasNestedLines, hasScripts, hasTable } from './editorNotation';
import { RichText } from './RichText';

const RichTextEditor = lazy(() => import('./RichTextEditor'));

const NOTATION_HINTS = [
  { key: 'richText.scriptsHint', appliesTo: hasScripts },
  { key: 'richText.tableHint', appliesTo: hasTable },
  { key: 'richText.nestingHint', appliesTo: hasNestedLines },
] as const;

interface RichTextInputProps extends Omit<FieldFrameProps, 'hint'> {
  /** HTML. The editor reads it only when it mounts, so give the input a new `key` to replace it. */
  value: string | undefined;
  onChange: (html: string) => void;
}

/** A staff form's rich-text field, with a preview. The editor's code loads on first use. */
export function RichTextInput({ value = '', onChange, ...frameProps }: RichTextInputProps) {
  const t = useTranslate();
  const styles = useStyles();
  const client = useApiClient();
  const { workspaceId } = useWorkspace();
  const [previewBlocks, setPreviewBlocks] = useState<RichTextBlock[] | null>(null);
  const notationHints = NOTATION_HINTS.filter(({ appliesTo }) => appliesTo(value));

  async function showPreview() {
    setPreviewBlocks(await client.callRoute('richText.preview', { workspaceId, html: value }));
  }

  return (
    <FieldFrame {...frameProps}>
      <View
        role="group"
        aria-label={frameProps.label}
        style={[styles.box, frameProps.error !== undefined && styles.invalidBox]}
      >
        <Suspense fallback={<Spinner />}>
          <RichTextEditor label={frameProps.label} initialHtml={value} onChange={onChange} />
        </Suspense>
      </View>
      <Row align="flex-start">
        <Stack fills gap="xs">
          {notationHints.map(({ key }) => (
            <Text key={key} variant="caption">
              {t(key)}
            </Text>
          ))}
          <Text variant="caption">{t('richText.mathsHint')}</Text>
        </Stack>
        {(value.includes('$') || notationHints.length > 0) && (
          <Button variant="text" icon={Eye} label={t('richText.preview')} onPress={showPreview} />
        )}
      </Row>
      {previewBlocks && (
        <Sheet title={t('richText.preview')} onClose={() => setPreviewBlocks(null)}>
          <RichText blocks={previewBlocks} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    // The editor's height when empty, so that the form does not move when it has loaded.
    minHeight: 171,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  invalidBox: { borderColor: colors.danger },
}));
