import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Underline from 'lucide-react-native/icons/underline';
import { useContext, useEffect, useId, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
} from 'react-native-enriched-html';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import {
  BrowserFontScaleContext,
  createStyles,
  Divider,
  Row,
  spacing,
  ToggleIconButton,
  typography,
  useColors,
} from '../../ui';
import { decodeEditorHtml, encodeEditorHtml } from './editorNotation';

const FORMATS = [
  { name: 'bold', command: 'toggleBold', icon: Bold, labelKey: 'richText.bold' },
  { name: 'italic', command: 'toggleItalic', icon: Italic, labelKey: 'richText.italic' },
  { name: 'underline', command: 'toggleUnderline', icon: Underline, labelKey: 'richText.underline' },
  { name: 'h2', command: 'toggleH2', icon: Heading, labelKey: 'richText.heading' },
  { name: 'unorderedList', command: 'toggleUnorderedList', icon: List, labelKey: 'richText.bulletedList' },
  { name: 'orderedList', command: 'toggleOrderedList', icon: ListOrdered, labelKey: 'richText.numberedList' },
] as const;

interface RichTextEditorProps {
  label: string;
  /** Read once, when the editor mounts. */
  initialHtml: string;
  onChange: (html: string) => void;
}

function EditorWithToolbar({ label, initialHtml, onChange }: RichTextEditorProps) {
  const t = useTranslate();
  const styles = useStyles();
  const colors = useColors();
  const { labelRichTextEditor } = useAdapters();
  const browserFontScale = useContext(BrowserFontScaleContext);
  const containerId = useId();
  const editorRef = useRef<EnrichedTextInputInstance>(null);
  // The editor also reports its own normalising of the initial value, which is not an edit.
  const hasBeenFocused = useRef(false);
  const [formatState, setFormatState] = useState<OnChangeStateEvent | null>(null);
  // The editor takes a value as HTML only inside an <html> element.
  const [defaultValue] = useState(
    initialHtml === '' ? undefined : `<html>${encodeEditorHtml(initialHtml)}</html>`,
  );
  const htmlStyle = useMemo(
    () => ({
      h2: { fontSize: typography.heading.fontSize * browserFontScale, bold: true },
      a: { color: colors.brand },
      ul: { bulletColor: colors.text, bulletSize: 5 },
      ol: { markerColor: colors.text },
    }),
    [colors, browserFontScale],
  );
  const editorStyle = useMemo(
    () => ({
      ...styles.editor,
      fontSize: styles.editor.fontSize * browserFontScale,
      lineHeight: styles.editor.lineHeight * browserFontScale,
    }),
    [styles, browserFontScale],
  );

  useEffect(() => labelRichTextEditor?.(containerId, label), [labelRichTextEditor, containerId, label]);

  return (
    <View id={containerId}>
      <Row wraps gap="none" role="toolbar" aria-label={t('richText.formatting')}>
        {FORMATS.map(({ name, command, icon, labelKey }) => (
          <ToggleIconButton
            key={name}
            role="checkbox"
            icon={icon}
            label={t(labelKey)}
            isSelected={formatState?.[name].isActive ?? false}
            onPress={() => editorRef.current?.[command]()}
          />
        ))}
      </Row>
      <Divider />
      <EnrichedTextInput
        ref={editorRef}
        accessibilityLabel={label}
        useHtmlNormalizer
        scrollEnabled={false}
        defaultValue={defaultValue}
        htmlStyle={htmlStyle}
        style={editorStyle}
        onFocus={() => {
          hasBeenFocused.current = true;
        }}
        onChangeState={(event) => setFormatState(event.nativeEvent)}
        onChangeHtml={(event) => {
          if (hasBeenFocused.current) onChange(decodeEditorHtml(event.nativeEvent.value));
        }}
      />
    </View>
  );
}

/**
 * Mounts the editor in a synchronous render. In a browser it destroys itself unless its effects run within 1 ms
 * of its first render, and React delays the commit of a render that resumes from Suspense.
 */
export default function RichTextEditor(props: RichTextEditorProps) {
  const [isCommitted, setIsCommitted] = useState(false);
  // oxlint-disable-next-line react/set-state-in-effect -- The second, synchronous render is the purpose.
  useLayoutEffect(() => setIsCommitted(true), []);
  return isCommitted && <EditorWithToolbar {...props} />;
}

const useStyles = createStyles((colors) => ({
  editor: { ...typography.body, color: colors.text, minHeight: 120, padding: spacing.md },
}));
